import { useNavigation } from '@react-navigation/native';
import Church from 'lucide-react-native/icons/church';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { calendarStrings } from '@/constants/strings/calendar';
import type { Occasion } from '@/lib/calendar/occasions';

type OccasionRowProps = { occasion: Occasion; countdown?: string };

export function OccasionRow({ occasion, countdown }: OccasionRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={occasion.kind === 'fast' ? Leaf : Church}
      title={occasion.name}
      subtitle={[calendarStrings.formatOccasionDates(occasion), countdown].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('CalendarDay', { date: occasion.firstDay.date })}
    />
  );
}
