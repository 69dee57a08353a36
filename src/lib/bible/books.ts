import { BOOK_NAMES } from './bookNames';
import verseCounts from './verseCounts.json';

export type Testament = 'old' | 'new';
export type ChapterLocation = { book: number; chapter: number };

export const PSALMS_BOOK = 19;

function listBookRange(firstBook: number, lastBook: number): number[] {
  return Array.from({ length: lastBook - firstBook + 1 }, (_, index) => firstBook + index);
}

/** Book numbers in the order of the Coptic canon. */
export const BOOK_ORDER: number[] = [
  listBookRange(1, 16),
  [68, 69],
  listBookRange(17, 22),
  [72, 73, 23, 24, 25, 67, 26, 27, 74],
  listBookRange(28, 39),
  [70, 71],
  listBookRange(40, 66),
].flat();

/** Returns 0 for an unknown book. */
export function getChapterCount(book: number): number {
  return verseCounts[book - 1]?.length ?? 0;
}

/** Returns 0 for an unknown chapter. */
export function getVerseCount(book: number, chapter: number): number {
  return verseCounts[book - 1]?.[chapter - 1] ?? 0;
}

/** Every chapter in reading order. */
export const CHAPTERS: ChapterLocation[] = BOOK_ORDER.flatMap((book) =>
  verseCounts[book - 1].map((_, index) => ({ book, chapter: index + 1 })),
);

export function getBookName(book: number): string {
  assertChapterExists(book, 1);
  return BOOK_NAMES[book - 1].name;
}

export function findBookByUsfmCode(usfmCode: string): number | undefined {
  return BOOK_NAMES.find((names) => names.usfmCode === usfmCode)?.book;
}

export function getTestament(book: number): Testament {
  return book >= 40 && book <= 66 ? 'new' : 'old';
}

export function isEpistle(book: number): boolean {
  return book >= 45 && book <= 65;
}

/** Returns the index in `CHAPTERS`. */
export function getChapterIndex({ book, chapter }: ChapterLocation): number {
  assertChapterExists(book, chapter);
  return CHAPTERS.findIndex((location) => location.book === book) + chapter - 1;
}

export function assertChapterExists(book: number, chapter: number): void {
  const chapterCount = getChapterCount(book);
  if (chapterCount === 0) {
    throw new RangeError(`book must be between 1 and ${BOOK_NAMES.length}, received ${book}`);
  }
  if (getVerseCount(book, chapter) === 0) {
    throw new RangeError(
      `chapter must be between 1 and ${chapterCount} for book ${book}, received ${chapter}`,
    );
  }
}
