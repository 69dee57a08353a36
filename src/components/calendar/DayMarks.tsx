import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { calendarStrings } from '@/constants/strings/calendar';

/** A feast is a dot and a fast is a bar, so that neither depends on colour alone. */
export const FeastMark = styled(YStack, {
  width: 6,
  height: 6,
  borderRadius: 'pill',
  backgroundColor: 'primary',
});

export const FastMark = styled(YStack, {
  width: 12,
  height: 2,
  borderRadius: 'pill',
  backgroundColor: 'warning',
});

export function DayMarksLegend(): ReactElement {
  return (
    <XStack flexWrap="wrap" columnGap={16} justifyContent="center">
      <LegendEntry label={calendarStrings.feast}>
        <FeastMark />
      </LegendEntry>
      <LegendEntry label={calendarStrings.fast}>
        <FastMark />
      </LegendEntry>
      <LegendEntry label={calendarStrings.copticDayLegend} />
    </XStack>
  );
}

function LegendEntry({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <XStack maxWidth="100%" gap={6} alignItems="center">
      {children}
      <AppText variant="caption" color="mutedText" style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </XStack>
  );
}
