import {
  DICTIONARY_INDEX_FILE_NAME,
  type DictionaryEntry,
  type DictionaryIndex,
  getHeadwordFileName,
  getRecordFileName,
  type GlossaryId,
  type Headword,
  HEADWORDS_PER_FILE,
  type Redirect,
} from '@/lib/dictionary/dictionaryPack';
import { findTitleIndex, searchTitles } from '@/lib/dictionary/titleSearch';
import { findSegmentIndex } from '@/lib/search/corpus';
import type { PackReader } from '@/services/packReader';

export const HEADWORD_PAGE_SIZE = 15;

export type DictionarySearch = { query: string; glossaryId?: GlossaryId; pageIndex?: number };

export type HeadwordPage = { totalCount: number; headwords: Headword[] };

function readIndex(packReader: PackReader): Promise<DictionaryIndex> {
  return packReader.readJson('dictionary', DICTIONARY_INDEX_FILE_NAME);
}

/** An empty query matches every title. */
export async function searchDictionary(
  packReader: PackReader,
  { query, glossaryId, pageIndex = 0 }: DictionarySearch,
): Promise<HeadwordPage> {
  const { corpus, indexesByGlossary } = await readIndex(packReader);
  const titleIndexes = searchTitles(corpus, query);
  const glossaryIndexes = glossaryId && new Set(indexesByGlossary[glossaryId]);
  const indexes = glossaryIndexes ? titleIndexes.filter((index) => glossaryIndexes.has(index)) : titleIndexes;

  const pageIndexes = indexes.slice(pageIndex * HEADWORD_PAGE_SIZE, (pageIndex + 1) * HEADWORD_PAGE_SIZE);
  return { totalCount: indexes.length, headwords: await readHeadwords(packReader, pageIndexes) };
}

export function readHeadwords(packReader: PackReader, indexes: number[]): Promise<Headword[]> {
  return Promise.all(
    indexes.map(async (index) => {
      const fileName = getHeadwordFileName(Math.floor(index / HEADWORDS_PER_FILE));
      return (await packReader.readJson<Headword[]>('dictionary', fileName))[index % HEADWORDS_PER_FILE];
    }),
  );
}

/** Follows a redirect. Returns null for an unknown title. */
export async function readDictionaryEntry(
  packReader: PackReader,
  title: string,
): Promise<DictionaryEntry | null> {
  const index = findTitleIndex((await readIndex(packReader)).corpus, title);
  return index === undefined ? null : readEntryByIndex(packReader, index);
}

async function readEntryByIndex(packReader: PackReader, index: number): Promise<DictionaryEntry> {
  const { firstRecordIndexes } = await readIndex(packReader);
  const fileIndex = findSegmentIndex(firstRecordIndexes, index);
  const records = await packReader.readJson<(DictionaryEntry | Redirect)[]>(
    'dictionary',
    getRecordFileName(fileIndex),
  );
  const record = records[index - firstRecordIndexes[fileIndex]];
  return 'targetIndex' in record ? readEntryByIndex(packReader, record.targetIndex) : record;
}
