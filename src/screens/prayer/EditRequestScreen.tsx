import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/network/FormScreen';
import { RequestLoader } from '@/components/prayer/RequestLoader';
import { RequestTextFields } from '@/components/prayer/RequestTextFields';
import { commonStrings } from '@/constants/strings/common';
import { prayerStrings } from '@/constants/strings/prayer';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import type { PrayerRequest } from '@/lib/network/records';
import { requestFormSchema } from '@/lib/prayer/inputs';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

export function EditRequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  return (
    <RequestLoader requestId={route.params.requestId}>
      {(request) => <EditForm request={request} />}
    </RequestLoader>
  );
}

function EditForm({ request }: { request: PrayerRequest }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { id: requestId, title, body, anonymous, circleId } = request;
  const form = useServerForm({
    schema: requestFormSchema,
    initialValues: { title, body, anonymous, circleId },
    draftName: `requestEdit/${requestId}`,
    write: ({ functions }, values) =>
      callFunction(functions, 'editPrayerRequest', { requestId, title: values.title, body: values.body }),
    onSuccess() {
      showToast(prayerStrings.compose.saved);
      closeScreen();
    },
  });

  return (
    <FormScreen title={prayerStrings.compose.editTitle} submitLabel={commonStrings.save} form={form}>
      <RequestTextFields control={form.control} />
    </FormScreen>
  );
}
