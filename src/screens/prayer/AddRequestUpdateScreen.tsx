import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormField } from '@/components/network/FormField';
import { FormScreen } from '@/components/network/FormScreen';
import { RequestLoader } from '@/components/prayer/RequestLoader';
import { AppText } from '@/components/ui/AppText';
import { prayerStrings } from '@/constants/strings/prayer';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import type { PrayerRequest } from '@/lib/network/records';
import { UPDATE_MAX_LENGTH, updateFormSchema } from '@/lib/prayer/inputs';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

const strings = prayerStrings.updates;

export function AddRequestUpdateScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  return (
    <RequestLoader requestId={route.params.requestId}>
      {(request) => <UpdateForm request={request} />}
    </RequestLoader>
  );
}

function UpdateForm({ request }: { request: PrayerRequest }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const form = useServerForm({
    schema: updateFormSchema,
    initialValues: { body: '' },
    draftName: `update/${request.id}`,
    write: ({ functions }, { body }, idempotencyKey) =>
      callFunction(functions, 'addRequestUpdate', { requestId: request.id, body, idempotencyKey }),
    onSuccess() {
      showToast(strings.posted);
      closeScreen();
    },
  });

  return (
    <FormScreen title={strings.add} submitLabel={strings.submit} form={form}>
      <AppText variant="strong">{request.title}</AppText>
      <FormField
        control={form.control}
        name="body"
        label={strings.label}
        lengthLimit={UPDATE_MAX_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
