import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { calendarStrings } from '@/constants/strings/calendar';
import { useCurrentDate } from '@/hooks/useClock';
import { countDaysUntilOccasion, findNextFeast } from '@/lib/calendar/occasions';

export function NextFeastCard(): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const feast = findNextFeast(currentDate);
  const countdown = calendarStrings.formatCountdown(countDaysUntilOccasion(currentDate, feast));

  return (
    <Touchable
      label={`${calendarStrings.nextFeast}، ${feast.name}، ${countdown}`}
      onPress={() => navigation.navigate('CalendarDay', { date: feast.firstDay.date })}
    >
      <Card gap={0} borderColor="selectedBorder" backgroundColor="selected">
        <XStack flexWrap="wrap" gap={8} alignItems="center" justifyContent="space-between">
          <AppText variant="label" color="secondaryText">
            {calendarStrings.nextFeast}
          </AppText>
          <Badge label={countdown} tone="primary" />
        </XStack>
        <AppText variant="display" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {feast.name}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {calendarStrings.formatOccasionDates(feast)}
        </AppText>
      </Card>
    </Touchable>
  );
}
