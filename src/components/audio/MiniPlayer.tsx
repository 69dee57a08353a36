import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import type { PlaybackItem } from '@/lib/audio/playback';
import { useMedia } from '@/providers/MediaProvider';
import { usePlaybackStore } from '@/store/media/playback';
import { PlayPauseButton } from './PlayPauseButton';

const MINI_PLAYER_HEIGHT = 58;

export function useMiniPlayerHeight(): number {
  return usePlaybackStore(({ item }) => (item ? MINI_PLAYER_HEIGHT : 0));
}

/** Renders nothing while the player is empty. */
export function MiniPlayer(): ReactElement | null {
  const item = usePlaybackStore((state) => state.item);
  return item && <MiniPlayerBar item={item} />;
}

function MiniPlayerBar({ item }: { item: PlaybackItem }): ReactElement {
  const navigation = useNavigation();
  const { playback } = useMedia();
  const percentage = usePlaybackStore(({ positionSec }) =>
    Math.round((100 * positionSec) / item.durationSec),
  );

  return (
    <YStack backgroundColor="card">
      <XStack height={2} backgroundColor="selected">
        <XStack width={`${percentage}%`} backgroundColor="primary" />
      </XStack>
      <XStack paddingStart={12} paddingEnd={4} gap={8} alignItems="center">
        <PlayPauseButton diameter={40} />
        <Touchable
          label={audioStrings.player.formatOpenLabel(item.title)}
          onPress={() => navigation.navigate('Player')}
          style={{ flex: 1, minHeight: MINI_PLAYER_HEIGHT, justifyContent: 'center' }}
        >
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {item.title}
          </AppText>
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {item.subtitle}
          </AppText>
        </Touchable>
        <IconButton icon={X} label={audioStrings.player.close} onPress={playback.stopPlayback} />
      </XStack>
    </YStack>
  );
}
