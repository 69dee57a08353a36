import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import type { ColorToken } from '@/constants/palettes';
import { COPTIC_MONTH_NAMES, formatCopticDate, formatFullDate } from '@/lib/calendar/dateFormat';
import type { GridDay } from '@/lib/calendar/monthGrid';
import { formatDigits } from '@/lib/text/digits';
import { FastMark, FeastMark } from './DayMarks';

export const DAY_CELL_MARGIN = 2;

type DayCellProps = GridDay & { isSelected: boolean; onPress(): void };

function getFill({ feast, fast, isSelected }: DayCellProps): ColorToken | 'transparent' {
  if (isSelected) return 'primary';
  if (feast) return 'selected';
  return fast ? 'sandFill' : 'transparent';
}

export function DayCell(props: DayCellProps): ReactElement {
  const { day, feast, fast, isSelected, onPress } = props;
  const { date, coptic } = day;
  const label = [formatFullDate(date), formatCopticDate(coptic), feast?.name, fast?.name]
    .filter(Boolean)
    .join('، ');

  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={{ padding: DAY_CELL_MARGIN }}
    >
      <YStack paddingBottom={4} borderRadius="medium" backgroundColor={getFill(props)}>
        <AppText
          variant="heading"
          color={isSelected ? 'onPrimary' : 'text'}
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatDigits(Number(date.slice(8)))}
        </AppText>
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimary' : 'primary'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ marginTop: -4 }}
        >
          {coptic.day === 1 ? COPTIC_MONTH_NAMES[coptic.month - 1] : formatDigits(coptic.day)}
        </AppText>
        <XStack height={8} gap={3} alignItems="center" justifyContent="center">
          {feast && <FeastMark backgroundColor={isSelected ? 'onPrimary' : 'primary'} />}
          {fast && <FastMark backgroundColor={isSelected ? 'onPrimary' : 'warning'} />}
        </XStack>
      </YStack>
    </Touchable>
  );
}
