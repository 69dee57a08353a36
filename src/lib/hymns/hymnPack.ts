import { buildSearchCorpus, type SearchCorpus } from '../search/corpus';
import { type HymnCategory, listHymnCategories } from './categories';
import { formatLyrics, type Hymn } from './hymn';

/** A hymn's index is its position in `ids`, in `titles` and in both corpora. */
export type HymnCatalog = {
  ids: string[];
  titles: string[];
  indexesByCategory: Partial<Record<HymnCategory, number[]>>;
};

export type HymnCorpora = { titles: SearchCorpus; fullTexts: SearchCorpus };

export const HYMN_CATALOG_FILE_NAME = 'catalog';
export const HYMN_CORPORA_FILE_NAME = 'search';
export const HYMNS_PER_FILE = 140;

export function getHymnFileName(hymnIndex: number): string {
  return `hymns_${Math.floor(hymnIndex / HYMNS_PER_FILE)}`;
}

export function buildHymnPackFiles(hymns: Hymn[]): Record<string, unknown> {
  const titles = hymns.map(({ title }) => title);
  const catalog: HymnCatalog = { ids: hymns.map(({ id }) => id), titles, indexesByCategory: {} };
  const hymnFiles: Record<string, Hymn[]> = {};
  hymns.forEach((hymn, index) => {
    (hymnFiles[getHymnFileName(index)] ??= []).push(hymn);
    for (const category of listHymnCategories(hymn)) (catalog.indexesByCategory[category] ??= []).push(index);
  });

  const corpora: HymnCorpora = {
    titles: buildSearchCorpus(titles),
    fullTexts: buildSearchCorpus(hymns.map((hymn) => `${hymn.title} ${formatLyrics(hymn)}`)),
  };
  return { ...hymnFiles, [HYMN_CATALOG_FILE_NAME]: catalog, [HYMN_CORPORA_FILE_NAME]: corpora };
}
