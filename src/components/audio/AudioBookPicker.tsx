import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { BookList } from '@/components/bible/BookList';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import { bibleStrings } from '@/constants/strings/bible';
import { getBookName } from '@/lib/bible/books';

export function AudioBookPicker({
  book,
  onSelect,
}: {
  book: number;
  onSelect(book: number): void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectBook(selectedBook: number): void {
    setIsOpen(false);
    onSelect(selectedBook);
  }

  return (
    <>
      <Touchable
        label={audioStrings.formatBookPickerLabel(getBookName(book))}
        onPress={() => setIsOpen(true)}
        style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 }}
      >
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={{ flexShrink: 1 }}>
          {getBookName(book)}
        </AppText>
        <Icon icon={ChevronDown} color="primary" />
      </Touchable>
      {isOpen && (
        <Sheet title={bibleStrings.chooseBook} onClose={() => setIsOpen(false)} isFullHeight>
          <BookList selectedBook={book} onSelect={selectBook} />
        </Sheet>
      )}
    </>
  );
}
