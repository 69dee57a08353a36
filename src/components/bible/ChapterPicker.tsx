import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { bibleStrings } from '@/constants/strings/bible';
import { type ChapterLocation, getBookName } from '@/lib/bible/books';
import { formatReference } from '@/lib/bible/referenceFormat';
import { BookList } from './BookList';
import { ChapterGrid } from './ChapterGrid';

type ChapterPickerProps = { location: ChapterLocation; onSelect(location: ChapterLocation): void };

/** The reader's title, which opens a sheet of books and then of the chosen book's chapters. */
export function ChapterPicker({ location, onSelect }: ChapterPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [book, setBook] = useState<number | null>(null);
  const reference = formatReference(location);

  function closeSheet(): void {
    setIsOpen(false);
    setBook(null);
  }

  function selectChapter(selectedLocation: ChapterLocation): void {
    closeSheet();
    onSelect(selectedLocation);
  }

  return (
    <>
      <Touchable
        label={bibleStrings.formatPickerLabel(reference)}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 }}
      >
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={{ flexShrink: 1 }}>
          {reference}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="primary" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={book ? getBookName(book) : bibleStrings.chooseBook}
          onClose={closeSheet}
          isFullHeight
          scrollKey={book}
        >
          {book ? (
            <>
              <ChipRow>
                <Chip icon={ChevronRight} label={bibleStrings.allBooks} onPress={() => setBook(null)} />
              </ChipRow>
              <ChapterGrid book={book} selectedLocation={location} onSelect={selectChapter} />
            </>
          ) : (
            <BookList selectedBook={location.book} onSelect={setBook} />
          )}
        </Sheet>
      )}
    </>
  );
}
