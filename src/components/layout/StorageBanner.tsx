import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { SCREEN_MARGIN } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { flushWrites, storageStatusStore } from '@/store/persistence/database';

/** Reports a failed write or unreadable local data. */
export function StorageBanner(): ReactElement | null {
  const { hasFailedWrite, unreadableCount } = useStore(storageStatusStore);
  if (!hasFailedWrite && unreadableCount === 0) return null;

  return (
    <YStack paddingHorizontal={SCREEN_MARGIN} paddingBottom={8}>
      {hasFailedWrite ? (
        <Banner
          tone="error"
          message={commonStrings.writeFailed}
          action={{ label: commonStrings.retry, onPress: flushWrites }}
        />
      ) : (
        <Banner
          tone="warning"
          message={commonStrings.unreadableData}
          action={{
            label: commonStrings.close,
            onPress: () => storageStatusStore.setState({ unreadableCount: 0 }),
          }}
        />
      )}
    </YStack>
  );
}
