import { type ReactElement, useState } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { ReadingList } from '@/components/ui/ReadingList';
import { usePackQuery } from '@/hooks/usePackQuery';
import { getMarksByVerse } from '@/lib/bible/annotations';
import type { ChapterLocation } from '@/lib/bible/books';
import { containsVerse, type Passage, type VerseLocation } from '@/lib/bible/passage';
import { readChapterVerses } from '@/repository/verses';
import { useChapterAnnotations } from '@/store/annotations';
import { ChapterHeading } from './ChapterHeading';
import { VerseRow } from './VerseRow';

type ChapterPageProps = ChapterLocation & {
  /** Read once, when the page mounts. */
  initialVerse: number;
  markedPassage: Passage | null;
  onSelectVerse(location: VerseLocation): void;
  onScrollToVerse?(location: VerseLocation): void;
};

export function ChapterPage(props: ChapterPageProps): ReactElement {
  const { book, chapter, markedPassage, onSelectVerse, onScrollToVerse } = props;
  const [initialVerse] = useState(props.initialVerse);
  const marksByVerse = getMarksByVerse(useChapterAnnotations({ book, chapter }));
  const query = usePackQuery(['chapter', book, chapter], (packReader) =>
    readChapterVerses(packReader, book, chapter),
  );

  function selectVerse(verse: number): void {
    onSelectVerse({ book, chapter, verse });
  }

  return (
    <QueryState query={query}>
      {({ title, verses }) => (
        <ReadingList
          data={verses}
          initialIndex={initialVerse - 1}
          onIndexChange={(index) => onScrollToVerse?.({ book, chapter, verse: index + 1 })}
          contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 32 }}
          ListHeaderComponent={<ChapterHeading book={book} chapter={chapter} title={title} />}
          renderItem={({ item }) => (
            <VerseRow
              {...item}
              {...marksByVerse.get(item.verse)}
              isMarked={
                markedPassage !== null && containsVerse(markedPassage, { book, chapter, verse: item.verse })
              }
              onSelect={selectVerse}
            />
          )}
        />
      )}
    </QueryState>
  );
}
