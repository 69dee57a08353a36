import { type ReactElement, useState } from 'react';
import { LazyPassageCard } from '@/components/bible/LazyPassageCard';
import { ListControls } from '@/components/layout/ListControls';
import { FilterChips } from '@/components/ui/FilterChips';
import { VirtualList } from '@/components/ui/VirtualList';
import { getBookName } from '@/lib/bible/books';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';

export function EntityVerses({ verseIds }: { verseIds: string[] }): ReactElement {
  const [selectedBook, setSelectedBook] = useState<number>();
  const verses = verseIds.map(parsePassageIdOrThrow);
  const books = [...new Set(verses.map(({ book }) => book))];
  return (
    <>
      {books.length > 1 && (
        <ListControls>
          <FilterChips
            options={books}
            value={selectedBook}
            getLabel={getBookName}
            onChange={setSelectedBook}
          />
        </ListControls>
      )}
      <VirtualList
        key={selectedBook}
        data={verses.filter(({ book }) => !selectedBook || book === selectedBook)}
        renderItem={({ item }) => <LazyPassageCard passage={item} />}
      />
    </>
  );
}
