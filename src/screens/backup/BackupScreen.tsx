import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CreateBackupForm } from '@/components/backup/CreateBackupForm';
import { RestoreBackupForm } from '@/components/backup/RestoreBackupForm';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { backupStrings } from '@/constants/strings/backup';

type BackupMode = keyof typeof backupStrings.modes;

export function BackupScreen({ route }: StaticScreenProps<{ mode?: string } | undefined>): ReactElement {
  const [mode, setMode] = useState<BackupMode>(route.params?.mode === 'restore' ? 'restore' : 'create');
  return (
    <ScrollScreen title={backupStrings.title}>
      <SegmentedControl labels={backupStrings.modes} value={mode} onChange={setMode} />
      {mode === 'create' ? <CreateBackupForm /> : <RestoreBackupForm />}
    </ScrollScreen>
  );
}
