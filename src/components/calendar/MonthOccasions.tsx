import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Church from 'lucide-react-native/icons/church';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { calendarStrings } from '@/constants/strings/calendar';
import type { GregorianMonth } from '@/lib/calendar/monthGrid';
import { listMonthOccasions } from '@/lib/calendar/occasions';

export function MonthOccasions({ month }: { month: GregorianMonth }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup title={calendarStrings.monthOccasions}>
      {listMonthOccasions(month).map((occasion) => (
        <ListRow
          key={occasion.id}
          icon={occasion.kind === 'fast' ? Leaf : Church}
          title={occasion.name}
          subtitle={calendarStrings.formatOccasionDates(occasion)}
          onPress={() => navigation.navigate('CalendarDay', { date: occasion.firstDay.date })}
        />
      ))}
      <ListRow
        icon={CalendarClock}
        title={calendarStrings.occasions}
        onPress={() => navigation.navigate('Occasions')}
      />
    </ListGroup>
  );
}
