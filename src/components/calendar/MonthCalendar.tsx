import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { calendarStrings } from '@/constants/strings/calendar';
import type { MonthNavigation } from '@/hooks/calendar/useMonthNavigation';
import { formatCopticMonthRange, formatGregorianMonth } from '@/lib/calendar/dateFormat';
import { isSupportedYear } from '@/lib/calendar/dateRange';
import { addMonths, listMonthDays } from '@/lib/calendar/monthGrid';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { Stepper } from './Stepper';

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
        <MonthGrid month={month} {...gridProps} />
      )}
    </YStack>
  );
}
