import { XStack, YStack } from '@tamagui/stacks';
import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { bibleStrings } from '@/constants/strings/bible';
import type { VerseMarks } from '@/lib/bible/annotations';
import { formatDigits } from '@/lib/text/digits';
import { VerseText } from './VerseText';

type VerseRowProps = VerseMarks & {
  verse: number;
  text: string;
  isMarked: boolean;
  onSelect(verse: number): void;
};

export function VerseRow({
  verse,
  text,
  color,
  hasBookmark,
  hasNote,
  isMarked,
  onSelect,
}: VerseRowProps): ReactElement {
  const markedFill = isMarked ? 'selected' : 'transparent';
  const labelParts = [
    formatDigits(verse),
    text,
    color && `${bibleStrings.marks.highlight} ${bibleStrings.colors[color]}`,
    hasBookmark && bibleStrings.marks.bookmark,
    hasNote && bibleStrings.marks.note,
  ];

  return (
    <Touchable
      testID={`verse-${verse}`}
      label={labelParts.filter(Boolean).join('، ')}
      onPress={() => onSelect(verse)}
      onLongPress={() => onSelect(verse)}
    >
      <XStack
        testID={isMarked ? 'marked-verse' : undefined}
        marginVertical={1}
        paddingHorizontal={4}
        paddingVertical={2}
        borderWidth={1}
        borderRadius="small"
        borderColor={isMarked ? 'primary' : 'transparent'}
        backgroundColor={color ? `${color}Highlight` : markedFill}
      >
        <YStack flex={1}>
          <VerseText verse={verse} text={text} />
        </YStack>
        <YStack width={16} paddingTop={12} gap={6}>
          {hasBookmark && <Icon icon={Bookmark} size={16} color="primary" isFilled />}
          {hasNote && <Icon icon={NotebookPen} size={16} color="primary" />}
        </YStack>
      </XStack>
    </Touchable>
  );
}
