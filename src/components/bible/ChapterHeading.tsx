import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ReadingText } from '@/components/ui/ReadingText';
import { bibleStrings } from '@/constants/strings/bible';
import { useVerseFormatter } from '@/hooks/bible/usePassageText';
import { type ChapterLocation, PSALMS_BOOK } from '@/lib/bible/books';
import { getSeptuagintNumbers } from '@/lib/bible/psalmNumbers';
import { formatReference } from '@/lib/bible/referenceFormat';

export function ChapterHeading({ book, chapter, title }: ChapterLocation & { title?: string }): ReactElement {
  const formatVerse = useVerseFormatter();
  const isPsalm = book === PSALMS_BOOK;
  return (
    <YStack paddingBottom={12}>
      <AppText role="heading" variant="title" color="primary" isCentered>
        {isPsalm ? formatReference({ book, chapter }) : bibleStrings.formatChapterLabel(chapter)}
      </AppText>
      {isPsalm && (
        <AppText variant="small" color="mutedText" isCentered>
          {bibleStrings.formatAgpeyaNumbers(getSeptuagintNumbers(chapter))}
        </AppText>
      )}
      {title !== undefined && (
        <ReadingText scale={0.85} color="rubric" isCentered>
          {formatVerse(title)}
        </ReadingText>
      )}
    </YStack>
  );
}
