import type { ReactElement } from 'react';
import { OccasionRow } from '@/components/calendar/OccasionRow';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { VirtualList } from '@/components/ui/VirtualList';
import { calendarStrings } from '@/constants/strings/calendar';
import { useCurrentDate } from '@/hooks/useClock';
import { countDaysUntilOccasion, listOccasions } from '@/lib/calendar/occasions';

export function OccasionsScreen(): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <Screen title={calendarStrings.occasions}>
      <VirtualList
        data={listOccasions(currentDate)}
        renderItem={({ item }) => (
          <Card padding={0} marginBottom={8}>
            <OccasionRow
              occasion={item}
              countdown={calendarStrings.formatCountdown(countDaysUntilOccasion(currentDate, item))}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
