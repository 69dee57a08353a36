import type { BibleChapter } from '@/lib/bible/biblePack';
import { findBookByUsfmCode } from '@/lib/bible/books';

/** Parses the subset of USFM that the Van Dyck source uses: one `\v` line per verse, with no inline markers. */
export function parseUsfmBook(usfm: string): { book: number; chapters: BibleChapter[] } {
  const usfmCode = /\\id (\w{3})/.exec(usfm)?.[1] ?? '';
  const book = findBookByUsfmCode(usfmCode);
  if (!book) throw new Error(`USFM book code must be known, received "${usfmCode}"`);

  const [, ...chapterTexts] = usfm.split(/^\\c \d+/m);
  const chapters = chapterTexts.map((chapterText) => ({
    verses: [...chapterText.matchAll(/^\\v \d+ (.*)$/gm)].map(([, text]) => text.trim()),
  }));
  return { book, chapters };
}
