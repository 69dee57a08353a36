import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { HolyWeekDays } from '@/components/liturgy/HolyWeekDays';
import { QueryState } from '@/components/ui/QueryState';
import { holyWeekStrings } from '@/constants/strings/liturgy';
import { useClock } from '@/hooks/useClock';
import { usePackQuery } from '@/hooks/usePackQuery';
import { isSupportedDate } from '@/lib/calendar/dateRange';
import { getCurrentPeriod, getLiturgicalDate } from '@/lib/liturgy/serviceDate';
import { loadHolyWeekIndex } from '@/repository/serviceBooks';

export function HolyWeekScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const query = usePackQuery(['holyWeekIndex'], loadHolyWeekIndex);
  const liturgicalDate = useClock(getLiturgicalDate);
  const currentPeriod = useClock(getCurrentPeriod);
  const period = route.params?.date ? 'daytime' : currentPeriod;
  const date = route.params?.date ?? liturgicalDate;
  if (!isSupportedDate(date)) return <NotFoundScreen />;

  return (
    <ScrollScreen title={holyWeekStrings.title}>
      <QueryState query={query}>
        {(index) => <HolyWeekDays index={index} initialDate={date} initialPeriod={period} />}
      </QueryState>
    </ScrollScreen>
  );
}
