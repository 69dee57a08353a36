import { XStack } from '@tamagui/stacks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import { findAdjacentTarget } from '@/lib/audio/adjacentTarget';
import { type PlaybackTarget, SKIP_INTERVAL_SEC } from '@/lib/audio/playback';
import { formatDigits } from '@/lib/text/digits';
import { useMedia } from '@/providers/MediaProvider';
import { PlayPauseButton } from './PlayPauseButton';

const strings = audioStrings.player;

export function TransportControls({ target }: { target: PlaybackTarget }): ReactElement {
  return (
    <XStack alignItems="center" justifyContent="space-around">
      <AdjacentItemButton target={target} direction={-1} />
      <SkipButton direction={-1} />
      <PlayPauseButton diameter={72} />
      <SkipButton direction={1} />
      <AdjacentItemButton target={target} direction={1} />
    </XStack>
  );
}

/** The next item lies to the left, as in the reader, so the two glyphs are swapped. */
function AdjacentItemButton({
  target,
  direction,
}: {
  target: PlaybackTarget;
  direction: 1 | -1;
}): ReactElement {
  const { playback } = useMedia();
  const adjacentTarget = findAdjacentTarget(target, direction);
  return (
    <IconButton
      icon={direction === 1 ? SkipBack : SkipForward}
      size={26}
      color="text"
      label={direction === 1 ? strings.next : strings.previous}
      disabled={!adjacentTarget}
      onPress={() => adjacentTarget && playback.playTarget(adjacentTarget)}
    />
  );
}

function SkipButton({ direction }: { direction: 1 | -1 }): ReactElement {
  const { playback } = useMedia();
  return (
    <Touchable
      label={direction === 1 ? strings.skipForward : strings.skipBackward}
      onPress={() => playback.skipBy(direction * SKIP_INTERVAL_SEC)}
      style={{
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={direction === 1 ? RotateCw : RotateCcw} size={38} color="text" />
      <AppText variant="caption" maxFontSizeMultiplier={1} style={{ position: 'absolute' }}>
        {formatDigits(SKIP_INTERVAL_SEC)}
      </AppText>
    </Touchable>
  );
}
