import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { syncStrings } from '@/constants/strings/sync';
import type { SyncStatus } from '@/store/media/contentSync';

export function SyncStatusView({ status }: { status: SyncStatus }): ReactElement | null {
  if (status.phase === 'failed')
    return <Banner tone="error" message={syncStrings.failures[status.failure]} />;
  if (status.phase === 'upToDate' || status.phase === 'updated') {
    return <Banner tone="success" message={syncStrings[status.phase]} />;
  }
  if (status.phase !== 'downloading') return null;

  const label = syncStrings.formatDownloading(syncStrings.packTitles[status.packName]);
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} fraction={status.percentage / 100} />
    </>
  );
}
