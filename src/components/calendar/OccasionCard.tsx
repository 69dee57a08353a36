import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { calendarStrings } from '@/constants/strings/calendar';
import { countDaysUntilOccasion, type Occasion } from '@/lib/calendar/occasions';
import type { IsoDate } from '@/lib/dates/isoDate';

type OccasionCardProps = { occasion: Occasion; currentDate: IsoDate };

/** A coming or running occasion with its countdown. One that is running opens at today. */
export function OccasionCard({ occasion, currentDate }: OccasionCardProps): ReactElement {
  const navigation = useNavigation();
  const dayCount = countDaysUntilOccasion(currentDate, occasion);
  const countdown = calendarStrings.formatCountdown(dayCount);
  const datesText = calendarStrings.formatOccasionDates(occasion);
  const date = dayCount > 0 ? occasion.firstDay.date : currentDate;

  return (
    <Touchable
      label={`${occasion.name}، ${countdown}، ${datesText}`}
      onPress={() => navigation.navigate('CalendarDay', { date })}
    >
      <Card paddingVertical={12} marginBottom={8} gap={2}>
        <XStack flexWrap="wrap" columnGap={8} alignItems="center" justifyContent="space-between">
          <AppText
            variant="strong"
            color={occasion.kind === 'major' ? 'primary' : 'text'}
            style={{ maxWidth: '100%' }}
          >
            {occasion.name}
          </AppText>
          <Badge label={countdown} tone={occasion.kind === 'fast' ? 'warning' : 'neutral'} />
        </XStack>
        <AppText variant="small" color="mutedText">
          {datesText}
        </AppText>
      </Card>
    </Touchable>
  );
}
