import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CircleTextFields } from '@/components/circles/CircleTextFields';
import { FormScreen } from '@/components/network/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { circlesStrings } from '@/constants/strings/circles';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import { circleFormSchema } from '@/lib/circles/inputs';
import { callFunction } from '@/repository/firestore/writes';

const strings = circlesStrings.form;

export function CreateCircleScreen(): ReactElement {
  const { replaceWithCircle } = useCloseScreen();
  const form = useServerForm({
    schema: circleFormSchema,
    initialValues: { name: '', description: '', visibility: 'private' },
    draftName: 'circle',
    write: ({ functions }, values, idempotencyKey) =>
      callFunction(functions, 'createCircle', { ...values, idempotencyKey }),
    onSuccess: ({ circleId }) => replaceWithCircle(circleId),
  });
  const { field: visibility } = useController({ control: form.control, name: 'visibility' });

  return (
    <FormScreen title={strings.createTitle} submitLabel={strings.submit} form={form}>
      <CircleTextFields control={form.control} />
      <SegmentedControl
        labels={circlesStrings.visibilities}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      <AppText variant="small" color="secondaryText">
        {strings.visibilityHints[visibility.value]}
      </AppText>
    </FormScreen>
  );
}
