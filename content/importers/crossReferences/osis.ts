import { getChapterCount, getVerseCount } from '@/lib/bible/books';
import { createPassage, type Passage, type VerseLocation } from '@/lib/bible/passage';
import { getBookByOsisCode } from '../osisCodes';

/** Parses an id such as `John.4.5`. */
export function parseOsisVerse(osisId: string): VerseLocation {
  const [code, chapter, verse] = osisId.split('.');
  const location = { book: getBookByOsisCode(code), chapter: Number(chapter), verse: Number(verse) };
  const verseExists = location.verse >= 1 && location.verse <= getVerseCount(location.book, location.chapter);
  if (!verseExists) throw new RangeError(`osisId must identify an existing verse, received "${osisId}"`);
  return location;
}

/** Parses a verse or a range such as `Gen.1.1-Gen.2.3`. A range across books gives one passage per book. */
export function parseOsisRange(osisRange: string): Passage[] {
  const [start, end = start] = osisRange.split('-').map(parseOsisVerse);
  return splitRangeByBook(start, end);
}

function splitRangeByBook(start: VerseLocation, end: VerseLocation): Passage[] {
  if (start.book >= end.book) {
    return [createPassage({ ...start, endChapter: end.chapter, endVerse: end.verse })];
  }
  const endChapter = getChapterCount(start.book);
  return [
    createPassage({ ...start, endChapter, endVerse: getVerseCount(start.book, endChapter) }),
    ...splitRangeByBook({ book: start.book + 1, chapter: 1, verse: 1 }, end),
  ];
}
