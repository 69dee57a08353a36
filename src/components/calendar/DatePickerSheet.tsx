import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { calendarStrings } from '@/constants/strings/calendar';
import { useMonthNavigation } from '@/hooks/calendar/useMonthNavigation';
import { useCurrentDate } from '@/hooks/useClock';
import type { IsoDate } from '@/lib/dates/isoDate';
import { MonthCalendar } from './MonthCalendar';

/** The height of a month of six weeks, so that the arrows stay under the finger from month to month. */
const CALENDAR_HEIGHT = 470;

type DatePickerSheetProps = { date: IsoDate; onSelect(date: IsoDate): void; onClose(): void };

/** Takes the place of the system's date picker, which shows no Coptic dates, feasts or fasts. */
export function DatePickerSheet({ date, onSelect, onClose }: DatePickerSheetProps): ReactElement {
  const currentDate = useCurrentDate();
  const monthNavigation = useMonthNavigation(date);

  function selectDate(selectedDate: IsoDate): void {
    onClose();
    onSelect(selectedDate);
  }

  return (
    <Sheet title={calendarStrings.chooseDay} onClose={onClose}>
      <YStack minHeight={CALENDAR_HEIGHT}>
        <MonthCalendar {...monthNavigation} selectedDate={date} onSelectDate={selectDate} />
      </YStack>
      <Button variant="secondary" label={calendarStrings.today} onPress={() => selectDate(currentDate)} />
    </Sheet>
  );
}
