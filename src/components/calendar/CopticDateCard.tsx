import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement, ReactNode } from 'react';
import { EveningBanner } from '@/components/lectionary/EveningBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { calendarStrings } from '@/constants/strings/calendar';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import { useCurrentDate } from '@/hooks/useClock';
import { DateHeading } from './DateHeading';
import { DayTitles } from './DayTitles';

/** Today in the church. `children` are further buttons, below the one that opens the readings. */
export function CopticDateCard({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const date = useCurrentDate();
  return (
    <Card gap={10}>
      <DateHeading
        date={date}
        actionLabel={calendarStrings.title}
        onPress={() => navigation.navigate('Calendar')}
      />
      <DayTitles date={date} />
      <EveningBanner />
      <Button
        icon={BookOpenText}
        label={lectionaryStrings.todayReadings}
        onPress={() => navigation.navigate('Readings', { date })}
      />
      {children}
    </Card>
  );
}
