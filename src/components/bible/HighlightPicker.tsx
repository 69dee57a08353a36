import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { bibleStrings } from '@/constants/strings/bible';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/lib/bible/annotations';

type HighlightPickerProps = { value: HighlightColor | null; onChange(color: HighlightColor | null): void };

/** Pressing the selected colour clears it. */
export function HighlightPicker({ value, onChange }: HighlightPickerProps): ReactElement {
  return (
    <XStack justifyContent="space-between">
      {HIGHLIGHT_COLORS.map((color) => (
        <Touchable
          key={color}
          label={`${bibleStrings.marks.highlight} ${bibleStrings.colors[color]}`}
          role="checkbox"
          aria-checked={color === value}
          onPress={() => onChange(color === value ? null : color)}
          style={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 5 }}
        >
          <YStack
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            borderWidth={1}
            borderRadius="pill"
            borderColor="controlBorder"
            backgroundColor={`${color}Highlight`}
          >
            {color === value && <Icon icon={Check} size={20} color="text" />}
          </YStack>
        </Touchable>
      ))}
    </XStack>
  );
}
