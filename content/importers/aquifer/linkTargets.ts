import { getVerseCount } from '@/lib/bible/books';
import { createPassage, isValidPassage, type Passage, type VerseLocation } from '@/lib/bible/passage';

/** The OSIS codes of books 1 to 73. */
const OSIS_CODES =
  `Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr Ezra Neh Esth Job Ps Prov
  Eccl Song Isa Jer Lam Ezek Dan Hos Joel Amos Obad Jonah Mic Nah Hab Zeph Hag Zech Mal Matt Mark Luke John Acts
  Rom 1Cor 2Cor Gal Eph Phil Col 1Thess 2Thess 1Tim 2Tim Titus Phlm Heb Jas 1Pet 2Pet 1John 2John 3John Jude Rev
  Bar Tob Jdt 1Macc 2Macc Wis Sir`.split(/\s+/);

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
  const match = /^(\d?[A-Za-z]+)(\d+):(\d+)$/.exec(text);
  if (!match || !OSIS_CODES.includes(match[1])) return null;
  return { book: OSIS_CODES.indexOf(match[1]) + 1, chapter: Number(match[2]), verse: Number(match[3]) };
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
