import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { DateHeading } from '@/components/calendar/DateHeading';
import { DayMarksLegend } from '@/components/calendar/DayMarks';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { MonthOccasions } from '@/components/calendar/MonthOccasions';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { calendarStrings } from '@/constants/strings/calendar';
import { useMonthNavigation } from '@/hooks/calendar/useMonthNavigation';
import { useCurrentDate } from '@/hooks/useClock';
import { getGregorianMonth } from '@/lib/calendar/monthGrid';
import type { IsoDate } from '@/lib/dates/isoDate';

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const monthNavigation = useMonthNavigation(currentDate);
  const { month, isPickerOpen, showMonth, togglePicker } = monthNavigation;

  function openDay(date: IsoDate): void {
    navigation.navigate('CalendarDay', { date });
  }

  return (
    <ScrollScreen title={calendarStrings.title}>
      <DateHeading
        date={currentDate}
        actionLabel={calendarStrings.dayTitle}
        onPress={() => openDay(currentDate)}
      />
      <ChipRow marginVertical={-6}>
        <Chip
          icon={CalendarCheck}
          label={calendarStrings.goToToday}
          onPress={() => showMonth(getGregorianMonth(currentDate))}
        />
        <Chip icon={CalendarSearch} label={calendarStrings.goToDate} onPress={togglePicker} />
      </ChipRow>
      <MonthCalendar {...monthNavigation} selectedDate={currentDate} onSelectDate={openDay} />
      {!isPickerOpen && <DayMarksLegend />}
      <MonthOccasions month={month} />
    </ScrollScreen>
  );
}
