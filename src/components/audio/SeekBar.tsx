import Slider from '@react-native-community/slider';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatDuration } from '@/lib/audio/quantityFormat';
import { useMedia } from '@/providers/MediaProvider';
import { usePlaybackStore } from '@/store/media/playback';

/** During a drag the slider's `value` stays at `startSec`, so that playback does not move the thumb. */
type Drag = { startSec: number; currentSec: number };

export function SeekBar({ durationSec }: { durationSec: number }): ReactElement {
  const { playback } = useMedia();
  const colors = useThemeColors();
  const positionSec = usePlaybackStore((state) => Math.floor(state.positionSec));
  const [drag, setDrag] = useState<Drag | null>(null);

  function completeDrag(targetSec: number): void {
    playback.seekTo(targetSec);
    setDrag(null);
  }

  return (
    <YStack>
      <Slider
        accessibilityLabel={audioStrings.player.position}
        accessibilityValue={{ text: formatDuration(positionSec) }}
        aria-valuenow={positionSec}
        aria-valuetext={formatDuration(positionSec)}
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        tapToSeek
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={(currentSec) => setDrag((activeDrag) => activeDrag && { ...activeDrag, currentSec })}
        onSlidingComplete={completeDrag}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.selectedBorder}
        thumbTintColor={colors.primary}
        style={{ height: MIN_TOUCH_SIZE }}
      />
      <XStack marginTop={-8} justifyContent="space-between" pointerEvents="none">
        <AppText variant="small" color="mutedText">
          {formatDuration(drag?.currentSec ?? positionSec)}
        </AppText>
        <AppText variant="small" color="mutedText">
          {formatDuration(durationSec)}
        </AppText>
      </XStack>
    </YStack>
  );
}
