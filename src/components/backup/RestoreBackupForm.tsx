import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { backupStrings } from '@/constants/strings/backup';
import { useBackupRestore } from '@/hooks/backup/useBackupRestore';
import { PassphraseField, PassphraseVisibilityToggle } from './PassphraseField';
import { RestoreSheet } from './RestoreSheet';

const strings = backupStrings.restore;

export function RestoreBackupForm({ onRestored }: { onRestored?(): void }): ReactElement {
  const restore = useBackupRestore(onRestored);
  const { file, snapshot, errorMessage, isBusy } = restore;

  if (!file) {
    return (
      <>
        <AppText color="secondaryText">{strings.explanation}</AppText>
        {restore.isDone && <Banner tone="success" message={strings.done} />}
        {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        <Button icon={FolderOpen} label={strings.pickFile} isBusy={isBusy} onPress={restore.pickFile} />
      </>
    );
  }

  return (
    <>
      <AppText color="secondaryText">{strings.passphrasePrompt}</AppText>
      {file.hint !== undefined && (
        <Banner tone="info" icon={Lightbulb} message={strings.formatHint(file.hint)} />
      )}
      <UnlockForm
        errorMessage={errorMessage}
        isBusy={isBusy}
        onSubmit={(passphrase) => restore.unlockFile(file, passphrase)}
      />
      <Button variant="plain" label={strings.pickOtherFile} disabled={isBusy} onPress={restore.pickFile} />
      {snapshot && (
        <RestoreSheet
          snapshot={snapshot}
          isBusy={isBusy}
          onConfirm={() => restore.restoreSnapshot(snapshot)}
          onClose={restore.discardSnapshot}
        />
      )}
    </>
  );
}

type UnlockFormProps = { errorMessage?: string; isBusy: boolean; onSubmit(passphrase: string): void };

function UnlockForm({ errorMessage, isBusy, onSubmit }: UnlockFormProps): ReactElement {
  const [passphrase, setPassphrase] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <PassphraseField
        label={backupStrings.passphrase}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={() => onSubmit(passphrase)}
        error={errorMessage}
        isVisible={isVisible}
        autoFocus
      />
      <PassphraseVisibilityToggle isVisible={isVisible} onChange={setIsVisible} />
      <Button icon={LockOpen} label={strings.unlock} isBusy={isBusy} onPress={() => onSubmit(passphrase)} />
    </>
  );
}
