import { normalizeSearchText } from '../search/normalization';
import { BOOK_NAMES } from './bookNames';
import { BOOK_ORDER, isEpistle } from './books';

/** A book name split into its number (0 when it has none) and its remaining letters. */
type BookKey = { ordinal: number; stem: string };

const MIN_PREFIX_LENGTH = 3;
const ORDINAL_PATTERNS = [/^(1|اول[يه]?)$/, /^(2|[ثت]انيه?)$/, /^(3|[ثت]ال[ثت]ه?)$/];
const TITLE_WORD_PATTERN = /^(سفر|انجيل|بشاره|رساله|بولس|رسول|الي|اهل|نبي|قديس|معلمنا)$/;

function parseBookKey(name: string): BookKey {
  const words = normalizeSearchText(name).match(/\d+|[^\d ]+/g) ?? [];
  const key = { ordinal: 0, stem: '' };
  for (const word of words.map((text) => text.replace(/^ال(?=..)/, ''))) {
    const ordinal = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
    if (ordinal > 0) key.ordinal = ordinal;
    else if (!TITLE_WORD_PATTERN.test(word)) key.stem += word;
  }
  return key;
}

const BOOK_KEYS = BOOK_NAMES.flatMap(({ book, name, aliases }) =>
  [name, ...aliases].map((text) => ({ book, ...parseBookKey(text) })),
);

function listBooksWithKey(isMatch: (key: BookKey) => boolean): number[] {
  const books = new Set(BOOK_KEYS.filter(isMatch).map((key) => key.book));
  return BOOK_ORDER.filter((book) => books.has(book));
}

/** Returns the book with this name or abbreviation, or else every book whose name starts with it. */
export function findBooksByName(name: string): number[] {
  const { ordinal, stem } = parseBookKey(name);
  const isEpistleName = normalizeSearchText(name).includes('رساله');
  function listMatches(isMatch: (key: BookKey) => boolean): number[] {
    return listBooksWithKey(isMatch).filter((book) => !isEpistleName || isEpistle(book));
  }

  const exactBooks = listMatches((key) => key.ordinal === ordinal && key.stem === stem);
  if (exactBooks.length > 0 || stem.length < MIN_PREFIX_LENGTH) return exactBooks;

  const prefixBooks = listMatches((key) => key.ordinal === ordinal && key.stem.startsWith(stem));
  if (prefixBooks.length > 0 || ordinal > 0) return prefixBooks;
  return listMatches((key) => key.stem.startsWith(stem));
}

/** Returns the books whose name contains `text`, for filtering a list while the user types. */
export function filterBooksByName(text: string): number[] {
  const { ordinal, stem } = parseBookKey(text);
  const normalizedText = normalizeSearchText(text);
  const keyMatches = listBooksWithKey((key) => [0, key.ordinal].includes(ordinal) && key.stem.includes(stem));
  return BOOK_ORDER.filter(
    (book) =>
      keyMatches.includes(book) || normalizeSearchText(BOOK_NAMES[book - 1].name).includes(normalizedText),
  );
}
