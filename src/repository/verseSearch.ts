import { BIBLE_CORPUS_FILE_NAME } from '@/lib/bible/biblePack';
import { BOOK_ORDER, getTestament, type Testament } from '@/lib/bible/books';
import { getBookIndexRange, getVerseLocation } from '@/lib/bible/verseIndex';
import { type SearchCorpus, searchCorpus } from '@/lib/search/corpus';
import { buildDiacriticPatterns } from '@/lib/search/diacriticPatterns';
import { parseSearchQuery } from '@/lib/search/query';
import type { PackReader } from '@/services/packReader';
import { readChapters, type Verse } from './verses';

export const VERSE_PAGE_SIZE = 50;

export type VerseSearchFilters = {
  testament?: Testament;
  book?: number;
  exactPhrase?: boolean;
  /** Defaults to true. */
  ignoreDiacritics?: boolean;
};

export type VerseSearchRequest = VerseSearchFilters & { query: string; pageIndex?: number };

/** `title` is set on the first verse of a psalm with a heading, because the two are searched together. */
export type FoundVerse = Verse & { title?: string };

export type VerseSearchPage = { totalCount: number; verses: FoundVerse[] };

/** Rejects with `InvalidQueryError` when the query is too short or too long. */
export async function searchVerses(
  packReader: PackReader,
  request: VerseSearchRequest,
): Promise<VerseSearchPage> {
  const { query, exactPhrase, ignoreDiacritics = true, pageIndex = 0 } = request;
  const parsedQuery = parseSearchQuery(query);
  const corpus = await packReader.readJson<SearchCorpus>('bible', BIBLE_CORPUS_FILE_NAME);

  let verseIndexes = filterByBooks(searchCorpus(corpus, parsedQuery, { exactPhrase }), request);
  if (!ignoreDiacritics) verseIndexes = await filterByDiacritics(packReader, verseIndexes, query);

  const pageIndexes = verseIndexes.slice(pageIndex * VERSE_PAGE_SIZE, (pageIndex + 1) * VERSE_PAGE_SIZE);
  return { totalCount: verseIndexes.length, verses: await readVersesByIndex(packReader, pageIndexes) };
}

export async function readVersesByIndex(
  packReader: PackReader,
  verseIndexes: number[],
): Promise<FoundVerse[]> {
  const locations = verseIndexes.map(getVerseLocation);
  const chapters = await readChapters(packReader, locations);

  return locations.map((location, index) => {
    const { title, verses } = chapters[index];
    const verse = { ...location, text: verses[location.verse - 1] };
    return title && location.verse === 1 ? { ...verse, title } : verse;
  });
}

/** A testament's books are adjacent in reading order, so every filter is one range of verse indexes. */
function filterByBooks(verseIndexes: number[], { testament, book }: VerseSearchFilters): number[] {
  if (!testament && !book) return verseIndexes;

  const books = (book ? [book] : BOOK_ORDER).filter(
    (entry) => !testament || getTestament(entry) === testament,
  );
  if (books.length === 0) return [];

  const { startIndex } = getBookIndexRange(books[0]);
  const { endIndex } = getBookIndexRange(books[books.length - 1]);
  return verseIndexes.filter((index) => index >= startIndex && index < endIndex);
}

async function filterByDiacritics(
  packReader: PackReader,
  verseIndexes: number[],
  query: string,
): Promise<number[]> {
  const patterns = buildDiacriticPatterns(query);
  if (patterns.length === 0) return verseIndexes;

  const verses = await readVersesByIndex(packReader, verseIndexes);
  return verseIndexes.filter((_, position) => {
    const { text, title = '' } = verses[position];
    return patterns.every((pattern) => pattern.test(text) || pattern.test(title));
  });
}
