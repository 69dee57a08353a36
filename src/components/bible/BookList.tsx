import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { bibleStrings } from '@/constants/strings/bible';
import { filterBooksByName } from '@/lib/bible/bookLookup';
import { BOOK_ORDER, getBookName, getTestament } from '@/lib/bible/books';

type BookListProps = { selectedBook?: number; onSelect(book: number): void };

export function BookList({ selectedBook, onSelect }: BookListProps): ReactElement {
  const [filterText, setFilterText] = useState('');
  const [testament, setTestament] = useState(getTestament(selectedBook ?? 1));
  const isFiltered = filterText.trim() !== '';
  const books = isFiltered
    ? filterBooksByName(filterText)
    : BOOK_ORDER.filter((book) => getTestament(book) === testament);

  return (
    <>
      <SearchField label={bibleStrings.bookFilter} value={filterText} onChangeText={setFilterText} />
      {!isFiltered && (
        <SegmentedControl labels={bibleStrings.testaments} value={testament} onChange={setTestament} />
      )}
      {books.length === 0 && (
        <AppText color="mutedText" isCentered>
          {bibleStrings.noBooks}
        </AppText>
      )}
      <Grid>
        {books.map((book) => (
          <GridCell
            key={book}
            label={getBookName(book)}
            columnCount={2}
            isSelected={book === selectedBook}
            onPress={() => onSelect(book)}
          >
            <AppText isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {getBookName(book)}
            </AppText>
          </GridCell>
        ))}
      </Grid>
    </>
  );
}
