import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { DateHeading } from '@/components/calendar/DateHeading';
import { DayMarksLegend } from '@/components/calendar/DayMarks';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { OccasionRow } from '@/components/calendar/OccasionRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { calendarStrings } from '@/constants/strings/calendar';
import { useMonthNavigation } from '@/hooks/calendar/useMonthNavigation';
import { useCurrentDate } from '@/hooks/useClock';
import { getGregorianMonth } from '@/lib/calendar/monthGrid';
import { listMonthOccasions } from '@/lib/calendar/occasions';
import type { IsoDate } from '@/lib/dates/isoDate';

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const monthNavigation = useMonthNavigation(currentDate);
  const { month, showMonth, togglePicker } = monthNavigation;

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
      <DayMarksLegend />
      <ListGroup title={calendarStrings.monthOccasions}>
        {listMonthOccasions(month).map((occasion) => (
          <OccasionRow key={occasion.id} occasion={occasion} />
        ))}
        <ListRow
          icon={CalendarClock}
          title={calendarStrings.occasions}
          onPress={() => navigation.navigate('Occasions')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
