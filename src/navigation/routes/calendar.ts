import { CalendarDayScreen } from '@/screens/calendar/CalendarDayScreen';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { OccasionsScreen } from '@/screens/calendar/OccasionsScreen';
import { ReadingsScreen } from '@/screens/lectionary/ReadingsScreen';
import { SaintScreen } from '@/screens/synaxarium/SaintScreen';
import { SynaxariumScreen } from '@/screens/synaxarium/SynaxariumScreen';

export const calendarRoutes = {
  Calendar: { screen: CalendarScreen, linking: 'calendar' },
  CalendarDay: { screen: CalendarDayScreen, linking: 'calendar/:date' },
  Occasions: { screen: OccasionsScreen, linking: 'occasions' },
  Readings: { screen: ReadingsScreen, linking: 'readings' },
  Synaxarium: { screen: SynaxariumScreen, linking: 'synaxarium' },
  Saint: { screen: SaintScreen, linking: 'saint/:saintId' },
};
