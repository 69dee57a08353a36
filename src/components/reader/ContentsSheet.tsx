import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { readerStrings } from '@/constants/strings/reader';
import { type ContentsEntry, findCurrentEntry } from '@/lib/reader/contents';
import { OptionRow } from './OptionRow';

/** Keeps the previous entries in view above the current one. */
const CURRENT_ENTRY_MARGIN = 96;

type ContentsSheetProps = {
  entries: ContentsEntry[];
  topIndex: number;
  onSelect(blockIndex: number): void;
  onClose(): void;
};

export function ContentsSheet({ entries, topIndex, onSelect, onClose }: ContentsSheetProps): ReactElement {
  const currentEntry = findCurrentEntry(entries, topIndex);
  const [scrollOffset, setScrollOffset] = useState(0);

  function measureCurrentEntry({ nativeEvent }: LayoutChangeEvent): void {
    setScrollOffset(Math.max(0, nativeEvent.layout.y - CURRENT_ENTRY_MARGIN));
  }

  return (
    <Sheet title={readerStrings.contents} initialScrollOffset={scrollOffset} onClose={onClose}>
      <YStack role="radiogroup" aria-label={readerStrings.contents}>
        {entries.map((entry) => (
          <OptionRow
            key={entry.blockIndex}
            title={entry.title}
            isSelected={entry === currentEntry}
            isIndented={entry.isSubheading}
            onLayout={entry === currentEntry ? measureCurrentEntry : undefined}
            onPress={() => onSelect(entry.blockIndex)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
