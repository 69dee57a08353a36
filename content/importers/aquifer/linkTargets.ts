import { getVerseCount } from '@/lib/bible/books';
import { createPassage, isValidPassage, type Passage, type VerseLocation } from '@/lib/bible/passage';
import { getBookByOsisCode } from '../osisCodes';

/** The source numbers later books in another order than the app. */
const LAST_NUMERIC_BOOK = 66;

/** Parses `https://ref.ly/Gen1:1-Gen1:3,Gen2:4`. A range that our Bible lacks is null. */
export function parseReferenceUrl(url: string): (Passage | null)[] {
  return url
    .replace('https://ref.ly/', '')
    .split(',')
    .map((range) => {
      const [start, end = start] = range.split('-').map(parseOsisLocation);
      return start && end ? createRange(start, end) : null;
    });
}

/** Parses two ids of the form `BBCCCVVV`. Returns null for a range that our Bible lacks. */
export function parseNumericRange(startId: string, endId: string): Passage | null {
  const start = parseNumericLocation(startId);
  return start.book <= LAST_NUMERIC_BOOK ? createRange(start, parseNumericLocation(endId)) : null;
}

function parseOsisLocation(text: string): VerseLocation | null {
  const [, code = '', chapter, verse] = /^(\d?[A-Za-z]+)(\d+):(\d+)$/.exec(text) ?? [];
  const book = getBookByOsisCode(code);
  return book ? { book, chapter: Number(chapter), verse: Number(verse) } : null;
}

function parseNumericLocation(id: string): VerseLocation {
  return { book: Number(id.slice(0, 2)), chapter: Number(id.slice(2, 5)), verse: Number(id.slice(5)) };
}

function createRange(start: VerseLocation, end: VerseLocation): Passage | null {
  if (start.book !== end.book) return null;
  const passage = createPassage({
    ...start,
    verse: convertVerseNumber(start),
    endChapter: end.chapter,
    endVerse: convertVerseNumber(end),
  });
  return isValidPassage(passage) ? passage : null;
}

/** The source numbers a psalm's title 0, and splits the last verse of a few chapters in two. */
function convertVerseNumber({ book, chapter, verse }: VerseLocation): number {
  const verseCount = getVerseCount(book, chapter);
  return verse === verseCount + 1 ? verseCount : Math.max(verse, 1);
}
