import { useState, useTransition } from 'react';
import { backupStrings } from '@/constants/strings/backup';
import type { BackupFile } from '@/lib/backup/backupFile';
import { useServices } from '@/providers/ServicesProvider';
import { useMedia } from '@/providers/MediaProvider';
import { decryptBackup, readBackupFile } from '@/services/media/backupEncryption';
import { parseSnapshot, type Snapshot } from '@/store/backup/snapshot';
import { replaceStoreEntries } from '@/store/persistence/database';

/** `file` is set once a file is picked, and `snapshot` once it is decrypted. */
type RestoreState = { file?: BackupFile; snapshot?: Snapshot; errorMessage?: string; isDone?: boolean };

type BackupRestore = RestoreState & {
  isBusy: boolean;
  pickFile(): void;
  unlockFile(file: BackupFile, passphrase: string): void;
  restoreSnapshot(snapshot: Snapshot): void;
  discardSnapshot(): void;
};

const strings = backupStrings.restore;

export function useBackupRestore(onRestored?: () => void): BackupRestore {
  const { cryptography, documentExchange } = useServices();
  const { playback } = useMedia();
  const [state, setState] = useState<RestoreState>({});
  const [isBusy, startTransition] = useTransition();

  function runStep(
    step: () => Promise<RestoreState>,
    failureState: RestoreState & { errorMessage: string },
  ): void {
    startTransition(async () => {
      try {
        setState(await step());
      } catch (error) {
        console.warn('restoring the backup failed', error);
        setState({
          ...failureState,
          errorMessage: backupStrings.formatError(error, failureState.errorMessage),
        });
      }
    });
  }

  async function readPickedFile(): Promise<RestoreState> {
    const document = await documentExchange.pickDocument();
    return document ? { file: await readBackupFile(document) } : state;
  }

  async function decryptFile(file: BackupFile, passphrase: string): Promise<RestoreState> {
    return { file, snapshot: parseSnapshot(await decryptBackup(cryptography, file, passphrase)) };
  }

  async function replaceLocalData(snapshot: Snapshot): Promise<RestoreState> {
    // Playback would overwrite the restored listening position.
    playback.stopPlayback();
    await replaceStoreEntries(snapshot.entriesByStore);
    onRestored?.();
    return { isDone: true };
  }

  return {
    ...state,
    isBusy,
    pickFile: () => runStep(readPickedFile, { errorMessage: strings.pickFailed }),
    unlockFile: (file, passphrase) =>
      runStep(() => decryptFile(file, passphrase), { file, errorMessage: strings.unlockFailed }),
    restoreSnapshot: (snapshot) =>
      runStep(() => replaceLocalData(snapshot), { errorMessage: strings.failed }),
    discardSnapshot: () => setState({ file: state.file }),
  };
}
