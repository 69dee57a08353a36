import { cleanArabicText, removeDiacritics } from '../search/normalization';
import { findBooksByName } from './bookLookup';
import { getChapterCount, getVerseCount } from './books';
import { createPassageFromRange, getPassageBounds, isValidPassage, type Passage } from './passage';

export type ReferenceProblem =
  | { status: 'ambiguousBook'; books: number[] }
  | { status: 'chapterOutOfRange'; book: number }
  | { status: 'verseOutOfRange'; book: number; chapter: number }
  | { status: 'reversedRange' };

export type ReferenceAnalysis =
  { status: 'valid'; passage: Passage } | { status: 'notReference' } | ReferenceProblem;

const MAX_REFERENCE_LENGTH = 200;
const LOCATION = String.raw`\d+(?:[ :.,،٫/]+\d+)?`;
const REFERENCE_PATTERN = new RegExp(String.raw`^([1-3]?\D+)(${LOCATION})(?: ?[-‐–—−] ?(${LOCATION}))?$`);

/** A list of verses, as in `3: 16، 17`, opens the range from its first to its last. */
const VERSE_LIST_PATTERN = /(: ?\d+)(?: ?[,،و] ?(\d+))+$/;

/** A single-line field joins a pasted quotation and its reference into one line. */
const TRAILING_CITATION_PATTERN = /\(([^()\p{L}]*\p{L}[^()]*)\)$/u;

export function parseReference(text: string): Passage | null {
  const analysis = analyzeReference(text);
  return analysis.status === 'valid' ? analysis.passage : null;
}

/** Parses a typed or pasted reference. Of a copied verse, it reads the reference at the end. */
export function analyzeReference(text: string): ReferenceAnalysis {
  const lastLine = text.trim().split('\n').at(-1) ?? '';
  const referenceText = TRAILING_CITATION_PATTERN.exec(lastLine)?.[1] ?? lastLine;
  const match =
    referenceText.length <= MAX_REFERENCE_LENGTH && REFERENCE_PATTERN.exec(cleanReferenceText(referenceText));
  if (!match) return { status: 'notReference' };

  const [, bookName, startText, endText = ''] = match;
  const books = findBooksByName(bookName);
  if (books.length === 0) return { status: 'notReference' };
  if (books.length > 1) return { status: 'ambiguousBook', books };

  const [book] = books;
  const start = extractNumbers(startText);
  const end = extractNumbers(endText);
  const isWholeFirstChapter = start[0] === 1 && end.length === 0;
  const omitsOnlyChapter = getChapterCount(book) === 1 && start.length === 1 && !isWholeFirstChapter;
  return validatePassage(createPassageFromRange(book, omitsOnlyChapter ? [1, ...start] : start, end));
}

function cleanReferenceText(text: string): string {
  const textWithHyphens = text.replace(/(\p{N}\s*)(?:ـ+|إلى|الى|الي)(?=\s*\p{N})/u, '$1-');
  return removeDiacritics(cleanArabicText(textWithHyphens))
    .replace(/(ال)?([اأإ]صحاح|[اآأ]ي(ات|[ةه]))(?=\s*\d)/g, ' ')
    .replace(/[\s()[\]«»"]+/g, ' ')
    .replace(/^ |[ .،:-]+$/g, '')
    .replace(VERSE_LIST_PATTERN, '$1-$2');
}

function extractNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function validatePassage(passage: Passage): ReferenceAnalysis {
  if (isValidPassage(passage)) return { status: 'valid', passage };

  const { book, ...bounds } = getPassageBounds(passage);
  const endpoints = [bounds, { chapter: bounds.endChapter, verse: bounds.endVerse }];
  for (const { chapter, verse } of endpoints) {
    const verseCount = getVerseCount(book, chapter);
    if (verseCount === 0) return { status: 'chapterOutOfRange', book };
    if (verse < 1 || verse > verseCount) return { status: 'verseOutOfRange', book, chapter };
  }
  return { status: 'reversedRange' };
}
