import type { HymnCategory } from '@/lib/hymns/categories';
import type { Hymn } from '@/lib/hymns/hymn';
import {
  getHymnFileName,
  HYMN_CATALOG_FILE_NAME,
  HYMN_CORPORA_FILE_NAME,
  type HymnCatalog,
  type HymnCorpora,
  HYMNS_PER_FILE,
} from '@/lib/hymns/hymnPack';
import { searchCorpus } from '@/lib/search/corpus';
import { parseSearchQuery } from '@/lib/search/query';
import type { PackReader } from '@/services/packReader';

export type HymnFilters = { query?: string; category?: HymnCategory; hymnIds?: string[] };

export function readHymnCatalog(packReader: PackReader): Promise<HymnCatalog> {
  return packReader.readJson('hymns', HYMN_CATALOG_FILE_NAME);
}

export async function readHymnByIndex(packReader: PackReader, hymnIndex: number): Promise<Hymn> {
  const hymns = await packReader.readJson<Hymn[]>('hymns', getHymnFileName(hymnIndex));
  return hymns[hymnIndex % HYMNS_PER_FILE];
}

export async function findHymn(packReader: PackReader, hymnId: string): Promise<Hymn | null> {
  const hymnIndex = (await readHymnCatalog(packReader)).ids.indexOf(hymnId);
  return hymnIndex === -1 ? null : readHymnByIndex(packReader, hymnIndex);
}

/** Returns hymn indexes in alphabetical order, or for a query, title matches before matches in the lyrics. */
export async function searchHymns(
  packReader: PackReader,
  { query, category, hymnIds }: HymnFilters,
): Promise<number[]> {
  const { ids, indexesByCategory } = await readHymnCatalog(packReader);
  let indexes = query === undefined ? [...ids.keys()] : await findMatchingIndexes(packReader, query);

  if (category) {
    const categoryIndexes = new Set(indexesByCategory[category]);
    indexes = indexes.filter((index) => categoryIndexes.has(index));
  }
  if (hymnIds) {
    const allowedIds = new Set(hymnIds);
    indexes = indexes.filter((index) => allowedIds.has(ids[index]));
  }
  return indexes;
}

async function findMatchingIndexes(packReader: PackReader, query: string): Promise<number[]> {
  const parsedQuery = parseSearchQuery(query);
  const { titles, fullTexts } = await packReader.readJson<HymnCorpora>('hymns', HYMN_CORPORA_FILE_NAME);
  const getTitleLength = (index: number): number => titles.offsets[index + 1] - titles.offsets[index];

  // Among titles that contain the phrase, the shortest is the closest to what was typed.
  const phraseMatches = searchCorpus(titles, parsedQuery, { exactPhrase: true }).sort(
    (first, second) => getTitleLength(first) - getTitleLength(second),
  );
  return [
    ...new Set(phraseMatches.concat(searchCorpus(titles, parsedQuery), searchCorpus(fullTexts, parsedQuery))),
  ];
}
