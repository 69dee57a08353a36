import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { backupStrings } from '@/constants/strings/backup';
import { useBackupCreation } from '@/hooks/backup/useBackupCreation';
import { PassphraseField, PassphraseVisibilityToggle } from './PassphraseField';

const strings = backupStrings.create;

const PASSPHRASE_FIELDS = [
  { name: 'passphrase', label: backupStrings.passphrase },
  { name: 'confirmation', label: strings.confirmation },
] as const;

export function CreateBackupForm(): ReactElement {
  const { control, isSubmitting, outcome, submitForm } = useBackupCreation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <AppText color="secondaryText">{strings.explanation}</AppText>
      <Banner tone="warning" icon={KeyRound} message={strings.warning} />
      {PASSPHRASE_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <PassphraseField
              label={label}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              isVisible={isVisible}
            />
          )}
        />
      ))}
      <PassphraseVisibilityToggle isVisible={isVisible} onChange={setIsVisible} />
      <Controller
        control={control}
        name="hint"
        render={({ field, fieldState }) => (
          <TextField
            label={strings.hint}
            placeholder={strings.hintPlaceholder}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {outcome && <Banner {...outcome} />}
      <Button icon={CloudUpload} label={strings.submit} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
