import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DayObservances } from '@/components/calendar/DayObservances';
import { DayStepper } from '@/components/calendar/DayStepper';
import { DayTitles } from '@/components/calendar/DayTitles';
import { FeastNewsList } from '@/components/inbox/FeastNewsList';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DayServices } from '@/components/lectionary/DayServices';
import { HolyWeekBanner } from '@/components/liturgy/HolyWeekBanner';
import { DaySaints } from '@/components/synaxarium/DaySaints';
import { calendarStrings } from '@/constants/strings/calendar';
import { useDateParameter } from '@/hooks/calendar/useDateParameter';
import { isSupportedDate } from '@/lib/calendar/dateRange';

export function CalendarDayScreen({ route }: StaticScreenProps<{ date: string }>): ReactElement {
  const [date, setDate] = useDateParameter(route.params.date);
  if (!isSupportedDate(date)) return <NotFoundScreen />;

  return (
    <ScrollScreen title={calendarStrings.dayTitle}>
      <DayStepper date={date} onChange={setDate} />
      <DayTitles date={date} />
      <HolyWeekBanner date={date} />
      <DayObservances date={date} />
      <FeastNewsList date={date} />
      <DayServices date={date} />
      <DaySaints date={date} />
    </ScrollScreen>
  );
}
