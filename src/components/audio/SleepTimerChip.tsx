import { YStack } from '@tamagui/stacks';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { Sheet } from '@/components/ui/Sheet';
import { audioStrings } from '@/constants/strings/audio';
import { useClock } from '@/hooks/useClock';
import {
  getRemainingMinutes,
  SLEEP_OPTIONS,
  type SleepOption,
  type SleepTimer,
} from '@/lib/audio/sleepTimer';
import { setSleepTimer, usePlaybackStore } from '@/store/media/playback';

const strings = audioStrings.player;

function formatOption(option: SleepOption): string {
  return typeof option === 'number' ? strings.formatSleepAfter(option) : strings.sleepOptions[option];
}

function formatTimer(timer: SleepTimer, now: Date): string {
  const remaining = timer.endTimeMs === undefined ? timer.option : getRemainingMinutes(timer.endTimeMs, now);
  return remaining === 'off' || remaining === 0
    ? strings.sleepTimer
    : strings.formatSleepStatus(formatOption(remaining));
}

export function SleepTimerChip(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const sleepTimer = usePlaybackStore((state) => state.sleepTimer);
  const label = useClock((now) => formatTimer(sleepTimer, now));

  function selectOption(option: SleepOption): void {
    setSleepTimer(option);
    setIsOpen(false);
  }

  return (
    <>
      <Chip icon={Moon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={strings.sleepTimer} onClose={() => setIsOpen(false)}>
          <Grid role="radiogroup" aria-label={strings.sleepTimer}>
            {SLEEP_OPTIONS.map((option) => (
              <GridCell
                key={option}
                label={formatOption(option)}
                columnCount={1}
                isSelected={option === sleepTimer.option}
                onPress={() => selectOption(option)}
              >
                <YStack paddingHorizontal={16}>
                  <AppText>{formatOption(option)}</AppText>
                </YStack>
              </GridCell>
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
