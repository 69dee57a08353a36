import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MessageState } from '@/components/ui/MessageState';
import { SCREEN_MARGIN } from '@/constants/layout';
import { audioStrings } from '@/constants/strings/audio';
import type { AudioCatalog } from '@/lib/audio/catalogs';
import { listRecordedBooks } from '@/lib/audio/downloads';
import { getBookName } from '@/lib/bible/books';

type UnrecordedBookStateProps = { catalog: AudioCatalog; onSelectBook(book: number): void };

/** Offers the books that do have recordings. */
export function UnrecordedBookState({ catalog, onSelectBook }: UnrecordedBookStateProps): ReactElement {
  return (
    <>
      <MessageState
        icon={MicOff}
        title={audioStrings.bookNotRecorded}
        hint={audioStrings.bookNotRecordedHint}
      />
      <ChipRow marginTop={-24} paddingHorizontal={SCREEN_MARGIN} justifyContent="center">
        {listRecordedBooks(catalog).map((book) => (
          <Chip key={book} label={getBookName(book)} onPress={() => onSelectBook(book)} />
        ))}
      </ChipRow>
    </>
  );
}
