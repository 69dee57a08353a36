import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SyncStatusView } from '@/components/sync/SyncStatusView';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { commonStrings } from '@/constants/strings/common';
import { syncStrings } from '@/constants/strings/sync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PACK_NAMES } from '@/lib/packs/manifest';
import { useMedia } from '@/providers/MediaProvider';
import {
  appliedVersionsStore,
  isSyncRunning,
  syncCheckedAtStore,
  useSyncStatusStore,
} from '@/store/media/contentSync';
import { useStoredEntries, useStoredValue } from '@/store/persistence';

export function ContentSyncScreen(): ReactElement {
  const { contentSync } = useMedia();
  const isOnline = useIsOnline();
  const status = useSyncStatusStore(useShallow((state) => state));
  const checkedAt = useStoredValue(syncCheckedAtStore);
  const appliedVersions = useStoredEntries(appliedVersionsStore);
  const updatedPackNames = PACK_NAMES.filter((packName) => packName in appliedVersions);

  return (
    <ScrollScreen title={syncStrings.title}>
      <Card gap={12}>
        <AppText variant="heading">
          {checkedAt ? syncStrings.formatCheckedAt(checkedAt) : syncStrings.neverChecked}
        </AppText>
        <AppText color="secondaryText">{syncStrings.explanation}</AppText>
        {isOnline ? (
          <SyncStatusView status={status} />
        ) : (
          <Banner tone="warning" icon={WifiOff} message={commonStrings.connectionNeeded} />
        )}
        <Button
          icon={RefreshCw}
          label={syncStrings.syncNow}
          disabled={!isOnline}
          isBusy={isSyncRunning(status)}
          onPress={contentSync.syncNow}
        />
      </Card>
      {updatedPackNames.length > 0 && (
        <ListGroup title={syncStrings.history}>
          {updatedPackNames.map((packName) => {
            const { version, appliedAt } = appliedVersions[packName];
            const subtitle = syncStrings.formatAppliedVersion(version, appliedAt);
            return <ListRow key={packName} title={syncStrings.packTitles[packName]} subtitle={subtitle} />;
          })}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
