import { buildSearchCorpus } from '../search/corpus';
import { BOOK_ORDER } from './books';

/** `verses[0]` is verse 1. `title` is a psalm's heading. */
export type BibleChapter = { title?: string; verses: string[] };

export type BibleBookFile = BibleChapter[];

export const BIBLE_CORPUS_FILE_NAME = 'search';

export function getBookFileName(book: number): string {
  return `book_${book}`;
}

/** Returns the files of the `bible` pack. The corpus has one document per verse, in reading order. */
export function buildBiblePackFiles(getChapters: (book: number) => BibleBookFile): Record<string, unknown> {
  const searchDocuments = BOOK_ORDER.flatMap(getChapters).flatMap(({ title = '', verses }) =>
    verses.map((text, index) => (index === 0 ? `${title} ${text}` : text)),
  );
  return {
    ...Object.fromEntries(BOOK_ORDER.map((book) => [getBookFileName(book), getChapters(book)])),
    [BIBLE_CORPUS_FILE_NAME]: buildSearchCorpus(searchDocuments),
  };
}
