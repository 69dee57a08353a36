import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { readerStrings } from '@/constants/strings/reader';
import { type ContentsEntry, findCurrentEntry } from '@/lib/reader/contents';
import { OptionRow } from './OptionRow';

type ContentsSheetProps = {
  entries: ContentsEntry[];
  topIndex: number;
  onSelect(blockIndex: number): void;
  onClose(): void;
};

export function ContentsSheet({ entries, topIndex, onSelect, onClose }: ContentsSheetProps): ReactElement {
  const currentEntry = findCurrentEntry(entries, topIndex);
  return (
    <Sheet title={readerStrings.contents} onClose={onClose}>
      <YStack role="radiogroup" aria-label={readerStrings.contents}>
        {entries.map((entry) => (
          <OptionRow
            key={entry.blockIndex}
            title={entry.title}
            isSelected={entry === currentEntry}
            isIndented={entry.isSubheading}
            onPress={() => onSelect(entry.blockIndex)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
