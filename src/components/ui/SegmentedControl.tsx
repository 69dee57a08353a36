import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<T extends string> = {
  /** The label of each value, in display order. */
  labels: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
};

export function SegmentedControl<T extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <XStack
      role="radiogroup"
      borderWidth={1}
      borderRadius="pill"
      borderColor="selectedBorder"
      backgroundColor="card"
    >
      {(Object.keys(labels) as T[]).map((option) => (
        <Touchable
          key={option}
          label={labels[option]}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={{ flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 }}
        >
          <YStack
            flexGrow={1}
            paddingHorizontal={8}
            justifyContent="center"
            borderRadius="pill"
            backgroundColor={option === value ? 'primary' : 'transparent'}
          >
            <AppText
              variant="label"
              color={option === value ? 'onPrimary' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {labels[option]}
            </AppText>
          </YStack>
        </Touchable>
      ))}
    </XStack>
  );
}
