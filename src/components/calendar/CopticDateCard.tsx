import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement, ReactNode } from 'react';
import { EveningBanner } from '@/components/lectionary/EveningBanner';
import { HolyWeekButton } from '@/components/liturgy/HolyWeekButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { calendarStrings } from '@/constants/strings/calendar';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import { useCurrentDate } from '@/hooks/useClock';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { isInHolyWeek } from '@/lib/calendar/seasons';
import { DateHeading } from './DateHeading';
import { DayTitles } from './DayTitles';

/** Today in the church. `children` are further buttons, below the one that opens the readings. */
export function CopticDateCard({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const date = useCurrentDate();
  const isHolyWeek = isInHolyWeek(getChurchDay(date));
  return (
    <Card gap={10}>
      <DateHeading
        date={date}
        actionLabel={calendarStrings.title}
        onPress={() => navigation.navigate('Calendar')}
      />
      <DayTitles date={date} />
      <EveningBanner />
      {isHolyWeek && <HolyWeekButton />}
      <Button
        variant={isHolyWeek ? 'secondary' : 'primary'}
        icon={BookOpenText}
        label={lectionaryStrings.todayReadings}
        onPress={() => navigation.navigate('Readings', { date })}
      />
      {children}
    </Card>
  );
}
