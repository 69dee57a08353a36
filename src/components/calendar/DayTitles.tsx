import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { calendarStrings } from '@/constants/strings/calendar';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import { listDayTitles } from '@/lib/lectionary/dayTitles';

/** The day's feast, season, fast and week as a row of pills. */
export function DayTitles({ date }: { date: IsoDate }): ReactElement {
  const titles = listDayTitles(getChurchDay(date));
  return (
    <XStack flexWrap="wrap" gap={6}>
      {(titles.length > 0 ? titles : [calendarStrings.ordinaryDay]).map((title) => (
        <YStack
          key={title}
          maxWidth="100%"
          paddingHorizontal={12}
          paddingVertical={2}
          borderRadius="large"
          backgroundColor="sandFill"
        >
          <AppText variant="label">{title}</AppText>
        </YStack>
      ))}
    </XStack>
  );
}
