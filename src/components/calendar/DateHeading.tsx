import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { convertToCopticDate } from '@/lib/calendar/copticDate';
import { formatCopticDate, formatFullDate } from '@/lib/calendar/dateFormat';
import type { IsoDate } from '@/lib/dates/isoDate';

type DateHeadingProps = { date: IsoDate; actionLabel: string; onPress(): void };

/** The Coptic date above the Gregorian one, as a link. */
export function DateHeading({ date, actionLabel, onPress }: DateHeadingProps): ReactElement {
  const copticDate = formatCopticDate(convertToCopticDate(date));
  const gregorianDate = formatFullDate(date);
  return (
    <Touchable label={`${copticDate}، ${gregorianDate}، ${actionLabel}`} onPress={() => onPress()}>
      <XStack gap={8} alignItems="center">
        <YStack flex={1}>
          <AppText variant="title" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {copticDate}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {gregorianDate}
          </AppText>
        </YStack>
        <Icon icon={ChevronLeft} size={18} color="mutedText" />
      </XStack>
    </Touchable>
  );
}
