import type { ReactElement } from 'react';
import { FormField } from '@/components/network/FormField';
import { FormScreen } from '@/components/network/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { accountStrings } from '@/constants/strings/account';
import { commonStrings } from '@/constants/strings/common';
import { useServerForm } from '@/hooks/network/useServerForm';
import { DISPLAY_NAME_MAX_LENGTH, profileFormSchema } from '@/lib/account/inputs';
import { setDisplayName } from '@/repository/firestore/account';

type DisplayNameFormProps = { title: string; currentName?: string | null; onSaved?(): void };

export function DisplayNameForm({ title, currentName, onSaved }: DisplayNameFormProps): ReactElement {
  const form = useServerForm({
    schema: profileFormSchema,
    initialValues: { displayName: currentName ?? '' },
    write: (clients, { displayName }) => setDisplayName(clients, displayName),
    onSuccess: onSaved,
  });

  return (
    <FormScreen title={title} submitLabel={commonStrings.save} form={form}>
      <AppText color="secondaryText">{accountStrings.name.hint}</AppText>
      <FormField
        control={form.control}
        name="displayName"
        label={accountStrings.name.label}
        lengthLimit={DISPLAY_NAME_MAX_LENGTH}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        autoFocus
      />
    </FormScreen>
  );
}
