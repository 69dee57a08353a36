import type { ReactElement } from 'react';
import { OccasionCard } from '@/components/calendar/OccasionCard';
import { Screen } from '@/components/layout/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { calendarStrings } from '@/constants/strings/calendar';
import { useCurrentDate } from '@/hooks/useClock';
import { listOccasions } from '@/lib/calendar/occasions';

export function OccasionsScreen(): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <Screen title={calendarStrings.occasions}>
      <VirtualList
        data={listOccasions(currentDate)}
        renderItem={({ item }) => <OccasionCard occasion={item} currentDate={currentDate} />}
      />
    </Screen>
  );
}
