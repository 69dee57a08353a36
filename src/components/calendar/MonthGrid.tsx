import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/constants/layout';
import { WEEKDAY_NAMES } from '@/lib/calendar/dateFormat';
import { buildMonthGrid, type GregorianMonth } from '@/lib/calendar/monthGrid';
import type { IsoDate } from '@/lib/dates/isoDate';
import { DAY_CELL_MARGIN, DayCell } from './DayCell';

const MIN_GRID_WIDTH = 7 * 44;

export type MonthGridProps = {
  month: GregorianMonth;
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
};

export function MonthGrid({ month, selectedDate, onSelectDate }: MonthGridProps): ReactElement {
  // On a small phone the grid extends into the margins, so that each day stays wide enough to tap.
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const overflowWidth = Math.max(DAY_CELL_MARGIN, (MIN_GRID_WIDTH - availableWidth) / 2);

  return (
    <YStack marginHorizontal={-overflowWidth}>
      <XStack aria-hidden paddingVertical={4}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="mutedText"
            isCentered
            maxFontSizeMultiplier={1}
            style={{ flex: 1 }}
          >
            {name}
          </AppText>
        ))}
      </XStack>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <XStack key={weekIndex}>
          {week.map((gridDay, weekday) => (
            <YStack key={weekday} flex={1} flexBasis={0}>
              {gridDay && (
                <DayCell
                  key={gridDay.day.date}
                  {...gridDay}
                  isSelected={gridDay.day.date === selectedDate}
                  onPress={() => onSelectDate(gridDay.day.date)}
                />
              )}
            </YStack>
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
