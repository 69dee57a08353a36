import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import { PLAYBACK_SPEEDS } from '@/lib/audio/playback';
import { useMedia } from '@/providers/MediaProvider';
import { playbackSpeedStore } from '@/store/media/playback';
import { useStoredValue } from '@/store/persistence';

const strings = audioStrings.player;

export function SpeedControl(): ReactElement {
  const { playback } = useMedia();
  const selectedSpeed = useStoredValue(playbackSpeedStore);
  return (
    <YStack gap={8}>
      <SectionTitle>{strings.speed}</SectionTitle>
      <Grid role="radiogroup" aria-label={strings.speed}>
        {PLAYBACK_SPEEDS.map((speed) => (
          <GridCell
            key={speed}
            label={strings.formatSpeed(speed)}
            columnCount={PLAYBACK_SPEEDS.length}
            isSelected={speed === selectedSpeed}
            onPress={() => playback.setSpeed(speed)}
          >
            <AppText isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {strings.formatSpeed(speed)}
            </AppText>
          </GridCell>
        ))}
      </Grid>
    </YStack>
  );
}
