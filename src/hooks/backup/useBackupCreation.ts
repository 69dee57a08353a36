import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { backupStrings } from '@/constants/strings/backup';
import { getBackupFileName } from '@/lib/backup/backupFile';
import { createPassphraseFormSchema, type PassphraseForm } from '@/lib/backup/passphrase';
import { useServices } from '@/providers/ServicesProvider';
import { encryptBackup } from '@/services/media/backupEncryption';
import { createSnapshot, serializeSnapshot } from '@/store/backup/snapshot';
import { createFormResolver } from '../createFormResolver';

type Outcome = { tone: 'success' | 'error'; message: string };

type BackupCreation = {
  control: Control<PassphraseForm>;
  isSubmitting: boolean;
  outcome: Outcome | null;
  submitForm(): void;
};

const strings = backupStrings.create;
const resolver = createFormResolver(createPassphraseFormSchema(strings.problems));

export function useBackupCreation(): BackupCreation {
  const { cryptography, documentExchange, passphraseHintStorage } = useServices();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { control, formState, handleSubmit, setValue } = useForm<PassphraseForm>({
    resolver,
    defaultValues: { passphrase: '', confirmation: '', hint: '' },
  });

  useEffect(() => {
    passphraseHintStorage.readHint().then((hint) => setValue('hint', hint), console.warn);
  }, [passphraseHintStorage, setValue]);

  async function shareBackup(form: PassphraseForm): Promise<void> {
    const createdAt = new Date();
    setOutcome(null);
    try {
      const text = await encryptBackup(cryptography, serializeSnapshot(createSnapshot(createdAt)), form);
      // The file has its own copy of the hint, so a failure of the secure store does not stop the backup.
      await passphraseHintStorage.writeHint(form.hint).catch(console.warn);
      await documentExchange.shareJsonFile(getBackupFileName(createdAt), text);
      setOutcome({ tone: 'success', message: strings.done });
    } catch (error) {
      console.warn('creating the backup failed', error);
      setOutcome({ tone: 'error', message: backupStrings.formatError(error, strings.failed) });
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    outcome,
    submitForm: () => void handleSubmit(shareBackup)(),
  };
}
