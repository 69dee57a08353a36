import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { OptionRow } from '@/components/reader/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { getOpeningWords } from '@/lib/liturgy/choices';
import type { ChoiceSlot } from '@/lib/liturgy/liturgyPack';

type ChoiceSheetProps = {
  slot: ChoiceSlot;
  selectedId: string;
  onSelect(optionId: string): void;
  onClose(): void;
};

export function ChoiceSheet({ slot, selectedId, onSelect, onClose }: ChoiceSheetProps): ReactElement {
  const title = liturgyStrings.choiceTitles[slot.choiceId];
  return (
    <Sheet title={title} onClose={onClose}>
      <YStack role="radiogroup" aria-label={title}>
        {slot.options.map((option) => (
          <OptionRow
            key={option.id}
            title={option.title}
            subtitle={getOpeningWords(option)}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option.id)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
