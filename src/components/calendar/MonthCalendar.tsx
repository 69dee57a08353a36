import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { calendarStrings } from '@/constants/strings/calendar';
import type { MonthNavigation } from '@/hooks/calendar/useMonthNavigation';
import { formatCopticMonthRange, formatGregorianMonth } from '@/lib/calendar/dateFormat';
import { isSupportedYear } from '@/lib/calendar/dateRange';
import { addMonths, listMonthDays } from '@/lib/calendar/monthGrid';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { Stepper } from './Stepper';

const MIN_SWIPE_DISTANCE = 24;

export function MonthCalendar({
  month,
  isPickerOpen,
  showMonth,
  togglePicker,
  ...gridProps
}: MonthNavigation & MonthGridProps): ReactElement {
  const days = listMonthDays(month);
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);

  // The next month lies to the left, so a swipe to the right brings it in.
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      const targetMonth = translationX > 0 ? nextMonth : previousMonth;
      if (isCompleted && isSupportedYear(targetMonth.year)) showMonth(targetMonth);
    });

  return (
    <YStack gap={8}>
      <Stepper
        title={formatGregorianMonth(month)}
        subtitle={formatCopticMonthRange(days[0].coptic, days[days.length - 1].coptic)}
        previous={{
          label: calendarStrings.previousMonth,
          onPress: () => showMonth(previousMonth),
          disabled: !isSupportedYear(previousMonth.year),
        }}
        next={{
          label: calendarStrings.nextMonth,
          onPress: () => showMonth(nextMonth),
          disabled: !isSupportedYear(nextMonth.year),
        }}
        choose={{ label: calendarStrings.chooseMonth, onPress: togglePicker }}
      />
      {isPickerOpen ? (
        <MonthPicker month={month} onSelect={showMonth} />
      ) : (
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false}>
            <MonthGrid month={month} {...gridProps} />
          </View>
        </GestureDetector>
      )}
    </YStack>
  );
}
