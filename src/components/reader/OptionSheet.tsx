import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { OptionRow } from './OptionRow';

/** Keeps the previous options in view above the selected one. */
const SELECTED_OPTION_MARGIN = 96;

type OptionSheetProps<Id> = {
  title: string;
  options: { id: Id; title: string; subtitle?: string; isIndented?: boolean }[];
  selectedId: Id | undefined;
  onSelect(id: Id): void;
  onClose(): void;
};

/** Opens at the selected option, and closes when the user selects one. */
export function OptionSheet<Id extends string | number>({
  title,
  options,
  selectedId,
  onSelect,
  onClose,
}: OptionSheetProps<Id>): ReactElement {
  const [scrollOffset, setScrollOffset] = useState(0);

  function measureSelectedOption({ nativeEvent }: LayoutChangeEvent): void {
    setScrollOffset(Math.max(0, nativeEvent.layout.y - SELECTED_OPTION_MARGIN));
  }

  function selectOption(id: Id): void {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet title={title} initialScrollOffset={scrollOffset} onClose={onClose}>
      <YStack role="radiogroup" aria-label={title}>
        {options.map(({ id, ...option }) => (
          <OptionRow
            key={id}
            {...option}
            isSelected={id === selectedId}
            onLayout={id === selectedId ? measureSelectedOption : undefined}
            onPress={() => selectOption(id)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
