import { useThemeName } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import type { ClockTime } from '@/lib/reminders/clockTime';
import { formatClockTime } from '@/lib/reminders/reminderFormat';
import { useServices } from '@/providers/ServicesProvider';

type TimeRowProps = { label: string; time: ClockTime; onChange(time: ClockTime): void };

export function TimeRow({ label, time, onChange }: TimeRowProps): ReactElement {
  const { TimePicker } = useServices();
  const colorScheme = useThemeName() === 'light' ? 'light' : 'dark';
  const picker = (
    <TimePicker label={label} time={time} colorScheme={colorScheme} onChange={onChange}>
      <YStack minHeight={MIN_TOUCH_SIZE} justifyContent="center">
        <YStack paddingHorizontal={16} paddingVertical={5} borderRadius="pill" backgroundColor="selected">
          <AppText variant="heading" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatClockTime(time)}
          </AppText>
        </YStack>
      </YStack>
    </TimePicker>
  );
  return <ListRow icon={Clock} title={label} trailing={picker} />;
}
