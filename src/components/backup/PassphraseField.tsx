import Eye from 'lucide-react-native/icons/eye';
import type { ComponentProps, ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { backupStrings } from '@/constants/strings/backup';

type PassphraseFieldProps = ComponentProps<typeof TextField> & { isVisible: boolean };

export function PassphraseField({ isVisible, ...props }: PassphraseFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}

type VisibilityToggleProps = { isVisible: boolean; onChange(isVisible: boolean): void };

/** iOS can limit a hidden field to Latin keyboards, so an Arabic passphrase needs this control. */
export function PassphraseVisibilityToggle({ isVisible, onChange }: VisibilityToggleProps): ReactElement {
  return (
    <ChipRow marginTop={-12}>
      <Chip
        icon={Eye}
        label={backupStrings.showPassphrase}
        isSelected={isVisible}
        onPress={() => onChange(!isVisible)}
      />
    </ChipRow>
  );
}
