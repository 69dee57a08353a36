import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { calendarStrings } from '@/constants/strings/calendar';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import { listDayTitles } from '@/lib/lectionary/dayTitles';

/** The day's feast, season, fast and week as a row of badges. */
export function DayTitles({ date }: { date: IsoDate }): ReactElement {
  const titles = listDayTitles(getChurchDay(date));
  return (
    <XStack flexWrap="wrap" gap={6}>
      {(titles.length > 0 ? titles : [calendarStrings.ordinaryDay]).map((title) => (
        <Badge key={title} label={title} />
      ))}
    </XStack>
  );
}
