import { formatDigits } from '../text/digits';
import { getBookName, PSALMS_BOOK } from './books';
import { createPassage, type Passage } from './passage';

/** Without these right-to-left marks the bidirectional algorithm lays out `3:16` as one left-to-right number. */
const VERSE_SEPARATOR = '\u200F:';
const RANGE_SEPARATOR = '\u200F-';

/** Formats a passage so that it reads right to left as book, chapter, first verse, last verse. */
export function formatReference(passage: Passage): string {
  const { book, chapter, verse, endChapter, endVerse } = createPassage(passage);
  const start = [chapter, verse].filter(Boolean).join(VERSE_SEPARATOR);
  const end = [endChapter, endVerse].filter(Boolean).join(VERSE_SEPARATOR);
  const bookName = book === PSALMS_BOOK ? 'مزمور' : getBookName(book);
  return `${bookName} ${formatDigits(end ? start + RANGE_SEPARATOR + end : start)}`;
}

/** The text that is copied or shared. The leading mark keeps the reference line right to left in other apps. */
export function formatQuotation(text: string, passage: Passage): string {
  return `${text}\n\u200F(${formatReference(passage)})`;
}
