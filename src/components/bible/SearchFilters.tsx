import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HorizontalStrip } from '@/components/ui/HorizontalStrip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { getBookName, getTestament } from '@/lib/bible/books';
import type { VerseSearchFilters } from '@/repository/verseSearch';
import { BookList } from './BookList';

type SearchFiltersProps = { filters: VerseSearchFilters; onChange(filters: VerseSearchFilters): void };

const SCOPE_LABELS = { all: commonStrings.all, ...bibleStrings.testaments };

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactElement {
  const [isBookSheetOpen, setIsBookSheetOpen] = useState(false);
  const { testament, book, exactPhrase = false, ignoreDiacritics = true } = filters;

  function selectBook(selectedBook?: number): void {
    setIsBookSheetOpen(false);
    onChange({
      ...filters,
      book: selectedBook,
      testament: selectedBook ? getTestament(selectedBook) : testament,
    });
  }

  return (
    <>
      <SegmentedControl
        labels={SCOPE_LABELS}
        value={testament ?? 'all'}
        onChange={(scope) =>
          onChange({ ...filters, book: undefined, testament: scope === 'all' ? undefined : scope })
        }
      />
      <HorizontalStrip>
        <Chip
          icon={ChevronDown}
          label={book ? getBookName(book) : bibleStrings.allBooks}
          onPress={() => setIsBookSheetOpen(true)}
        />
        <Chip
          label={bibleStrings.search.exactPhrase}
          isSelected={exactPhrase}
          onPress={() => onChange({ ...filters, exactPhrase: !exactPhrase })}
        />
        <Chip
          label={bibleStrings.search.ignoreDiacritics}
          isSelected={ignoreDiacritics}
          onPress={() => onChange({ ...filters, ignoreDiacritics: !ignoreDiacritics })}
        />
      </HorizontalStrip>
      {isBookSheetOpen && (
        <Sheet title={bibleStrings.chooseBook} onClose={() => setIsBookSheetOpen(false)} isFullHeight>
          <Button variant="secondary" label={bibleStrings.allBooks} onPress={selectBook} />
          <BookList selectedBook={book} onSelect={selectBook} />
        </Sheet>
      )}
    </>
  );
}
