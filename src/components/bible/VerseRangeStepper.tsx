import { XStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { bibleStrings } from '@/constants/strings/bible';
import { getVerseCount } from '@/lib/bible/books';
import { createPassage, getPassageBounds, type Passage } from '@/lib/bible/passage';

type VerseRangeStepperProps = { passage: Passage; onChange(passage: Passage): void };

export function VerseRangeStepper({ passage, onChange }: VerseRangeStepperProps): ReactElement {
  const { book, chapter, verse, endVerse } = getPassageBounds(passage);
  return (
    <XStack alignItems="center" borderWidth={1} borderRadius="pill" borderColor="selectedBorder">
      <IconButton
        icon={Minus}
        color="primary"
        label={bibleStrings.verseSheet.removeLastVerse}
        disabled={endVerse === verse}
        onPress={() => onChange(createPassage({ ...passage, endVerse: endVerse - 1 }))}
      />
      <AppText variant="label" color="secondaryText" isCentered style={{ flex: 1 }}>
        {bibleStrings.formatVerseCount(endVerse - verse + 1)}
      </AppText>
      <IconButton
        icon={Plus}
        color="primary"
        label={bibleStrings.verseSheet.addNextVerse}
        disabled={endVerse === getVerseCount(book, chapter)}
        onPress={() => onChange(createPassage({ ...passage, endVerse: endVerse + 1 }))}
      />
    </XStack>
  );
}
