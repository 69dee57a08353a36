import { type ReactElement, useState } from 'react';
import { LazyPassageCard } from '@/components/bible/LazyPassageCard';
import { ListControls } from '@/components/layout/ListControls';
import { Chip } from '@/components/ui/Chip';
import { HorizontalStrip } from '@/components/ui/HorizontalStrip';
import { VirtualList } from '@/components/ui/VirtualList';
import { commonStrings } from '@/constants/strings/common';
import { getBookName } from '@/lib/bible/books';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';

export function EntityVerses({ verseIds }: { verseIds: string[] }): ReactElement {
  const [selectedBook, setSelectedBook] = useState<number | null>(null);
  const verses = verseIds.map(parsePassageIdOrThrow);
  const books = [...new Set(verses.map(({ book }) => book))];
  return (
    <>
      {books.length > 1 && (
        <ListControls>
          <HorizontalStrip>
            <Chip
              label={commonStrings.all}
              isSelected={selectedBook === null}
              onPress={() => setSelectedBook(null)}
            />
            {books.map((book) => (
              <Chip
                key={book}
                label={getBookName(book)}
                isSelected={book === selectedBook}
                onPress={() => setSelectedBook(book)}
              />
            ))}
          </HorizontalStrip>
        </ListControls>
      )}
      <VirtualList
        key={selectedBook}
        data={verses.filter(({ book }) => selectedBook === null || book === selectedBook)}
        renderItem={({ item }) => <LazyPassageCard passage={item} />}
      />
    </>
  );
}
