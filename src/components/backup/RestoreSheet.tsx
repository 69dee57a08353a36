import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { backupStrings } from '@/constants/strings/backup';
import { formatNumber } from '@/lib/text/digits';
import type { Snapshot } from '@/store/backup/snapshot';
import { countSnapshotItems, type SnapshotCounts } from '@/store/backup/snapshotCounts';

type RestoreSheetProps = { snapshot: Snapshot; isBusy: boolean; onConfirm(): void; onClose(): void };

const strings = backupStrings.restore;

export function RestoreSheet({ snapshot, ...sheetProps }: RestoreSheetProps): ReactElement {
  const counts = countSnapshotItems(snapshot);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={strings.confirmTitle}
      message={strings.confirmMessage}
      confirmLabel={strings.confirm}
    >
      <Card gap={4} backgroundColor="journal">
        <AppText variant="strong">{strings.formatCreatedAt(snapshot.createdAt)}</AppText>
        {(Object.keys(counts) as (keyof SnapshotCounts)[]).map((kind) => (
          <XStack key={kind} gap={12}>
            <AppText color="secondaryText" style={{ flex: 1 }}>
              {backupStrings.counts[kind]}
            </AppText>
            <AppText variant="strong">{counts[kind] > 0 ? formatNumber(counts[kind]) : strings.none}</AppText>
          </XStack>
        ))}
      </Card>
    </ConfirmSheet>
  );
}
