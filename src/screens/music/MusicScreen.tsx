import Music from 'lucide-react-native/icons/music';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { PlayableRow } from '@/components/audio/PlayableRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { MessageState } from '@/components/ui/MessageState';
import { VirtualList } from '@/components/ui/VirtualList';
import { commonStrings } from '@/constants/strings/common';
import { musicStrings } from '@/constants/strings/music';
import { useMusicCatalog } from '@/hooks/music/useMusicCatalog';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDuration } from '@/lib/audio/quantityFormat';

export function MusicScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { data: catalog, isLoadingError, refetch } = useMusicCatalog();

  if (!isOnline || isLoadingError) {
    return (
      <ScrollScreen title={musicStrings.title}>
        <MessageState
          icon={WifiOff}
          title={commonStrings.connectionNeeded}
          hint={musicStrings.offlineHint}
          action={{ label: commonStrings.retry, onPress: refetch }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen title={musicStrings.title}>
      {catalog ? (
        <VirtualList
          isFullWidth
          data={catalog.tracks}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <PlayableRow
              itemId={item.id}
              target={{ kind: 'track', tracks: catalog.tracks, index }}
              title={item.title}
              subtitle={item.album}
              trailing={
                <AppText variant="small" color="mutedText">
                  {formatDuration(item.durationSec)}
                </AppText>
              }
            />
          )}
          ListEmptyComponent={
            <MessageState icon={Music} title={musicStrings.noTracks} hint={musicStrings.noTracksHint} />
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
