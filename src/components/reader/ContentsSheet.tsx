import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { readerStrings } from '@/constants/strings/reader';
import { type ContentsEntry, findCurrentEntry } from '@/lib/reader/contents';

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
          <Touchable
            key={entry.blockIndex}
            label={entry.title}
            role="radio"
            aria-checked={entry === currentEntry}
            onPress={() => onSelect(entry.blockIndex)}
          >
            <XStack
              minHeight={MIN_TOUCH_SIZE}
              paddingStart={entry.isSubheading ? 28 : 12}
              paddingEnd={12}
              paddingVertical={6}
              alignItems="center"
              borderRadius="medium"
              backgroundColor={entry === currentEntry ? 'selected' : 'transparent'}
            >
              <AppText color={entry.isSubheading ? 'secondaryText' : 'text'} style={{ flex: 1 }}>
                {entry.title}
              </AppText>
            </XStack>
          </Touchable>
        ))}
      </YStack>
    </Sheet>
  );
}
