import { XStack, YStack } from '@tamagui/stacks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { inboxStrings } from '@/constants/strings/inbox';
import { useFeastNews } from '@/hooks/inbox/useFeastNews';
import { useCurrentDate } from '@/hooks/useClock';
import { addDaysToIsoDate, getEpochDay, type IsoDate } from '@/lib/dates/isoDate';

const UPCOMING_DAY_COUNT = 7;

/** The news of `date`, or of today and the coming week. Renders nothing without news or a connection. */
export function FeastNewsList({ date }: { date?: IsoDate }): ReactElement | null {
  const currentDate = useCurrentDate();
  const news = useFeastNews(date ?? currentDate, date ?? addDaysToIsoDate(currentDate, UPCOMING_DAY_COUNT));
  if (news.length === 0) return null;

  return (
    <YStack gap={8}>
      <SectionTitle>{inboxStrings.feastNews}</SectionTitle>
      {news.map((item) => (
        <Card key={item.id}>
          <XStack gap={12}>
            <YStack paddingTop={4}>
              <Icon icon={Megaphone} color="primary" />
            </YStack>
            <YStack flex={1}>
              <AppText variant="strong">{item.title}</AppText>
              <AppText color="secondaryText">{item.body}</AppText>
              {date === undefined && (
                <AppText variant="caption" color="mutedText">
                  {inboxStrings.formatDaysUntil(getEpochDay(item.date) - getEpochDay(currentDate))}
                </AppText>
              )}
            </YStack>
          </XStack>
        </Card>
      ))}
    </YStack>
  );
}
