import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { calendarStrings } from '@/constants/strings/calendar';
import { GREGORIAN_MONTH_NAMES } from '@/lib/calendar/dateFormat';
import { MAX_YEAR, MIN_YEAR } from '@/lib/calendar/dateRange';
import type { GregorianMonth } from '@/lib/calendar/monthGrid';
import { formatDigits } from '@/lib/text/digits';

type MonthPickerProps = { month: GregorianMonth; onSelect(month: GregorianMonth): void };

export function MonthPicker({ month, onSelect }: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(month.year);

  function renderYearButton(icon: LucideIcon, label: string, yearCount: number): ReactElement {
    const targetYear = Math.min(MAX_YEAR, Math.max(MIN_YEAR, year + yearCount));
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={targetYear === year}
        onPress={() => setYear(targetYear)}
      />
    );
  }

  return (
    <YStack gap={8}>
      <XStack alignItems="center">
        {renderYearButton(ChevronsRight, calendarStrings.previousDecade, -10)}
        {renderYearButton(ChevronRight, calendarStrings.previousYear, -1)}
        <AppText
          variant="title"
          color="primary"
          isCentered
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {formatDigits(year)}
        </AppText>
        {renderYearButton(ChevronLeft, calendarStrings.nextYear, 1)}
        {renderYearButton(ChevronsLeft, calendarStrings.nextDecade, 10)}
      </XStack>
      <Grid>
        {GREGORIAN_MONTH_NAMES.map((name, index) => (
          <GridCell
            key={name}
            label={name}
            columnCount={3}
            isSelected={year === month.year && index + 1 === month.month}
            onPress={() => onSelect({ year, month: index + 1 })}
          >
            <AppText isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {name}
            </AppText>
          </GridCell>
        ))}
      </Grid>
    </YStack>
  );
}
