import { YStack } from '@tamagui/stacks';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { audioStrings } from '@/constants/strings/audio';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useMedia } from '@/providers/MediaProvider';
import { usePlaybackStore } from '@/store/media/playback';

export function PlayPauseButton({ diameter }: { diameter: number }): ReactElement {
  const { playback } = useMedia();
  const colors = useThemeColors();
  const status = usePlaybackStore((state) => state.status);
  const isPlaying = status === 'playing';

  return (
    <Touchable
      label={isPlaying ? audioStrings.player.pause : audioStrings.player.play}
      aria-busy={status === 'loading'}
      onPress={playback.togglePlayback}
      style={{ padding: 4 }}
    >
      <YStack
        width={diameter}
        height={diameter}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor="primary"
      >
        {status === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon icon={isPlaying ? Pause : Play} size={diameter * 0.42} color="onPrimary" isFilled />
        )}
      </YStack>
    </Touchable>
  );
}
