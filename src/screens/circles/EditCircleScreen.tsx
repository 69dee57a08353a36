import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CircleLoader } from '@/components/circles/CircleLoader';
import { CircleTextFields } from '@/components/circles/CircleTextFields';
import { FormScreen } from '@/components/network/FormScreen';
import { circlesStrings } from '@/constants/strings/circles';
import { commonStrings } from '@/constants/strings/common';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import { circleFormSchema } from '@/lib/circles/inputs';
import type { Circle } from '@/lib/network/records';
import { setCircleText } from '@/repository/firestore/circles';

export function EditCircleScreen({ route }: StaticScreenProps<{ circleId: string }>): ReactElement {
  return (
    <CircleLoader circleId={route.params.circleId}>{(circle) => <EditForm circle={circle} />}</CircleLoader>
  );
}

function EditForm({ circle }: { circle: Circle }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { id, name, description, visibility } = circle;
  const form = useServerForm({
    schema: circleFormSchema,
    initialValues: { name, description, visibility },
    draftName: `circleEdit/${id}`,
    write: (clients, values) => setCircleText(clients, id, values),
    onSuccess: closeScreen,
  });

  return (
    <FormScreen title={circlesStrings.form.editTitle} submitLabel={commonStrings.save} form={form}>
      <CircleTextFields control={form.control} />
    </FormScreen>
  );
}
