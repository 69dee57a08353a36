import type { SearchCorpus } from '../search/corpus';
import type { Block } from '../text/blocks';

/** The two parts of the app's own, model-written glossary. */
export const GLOSSARY_IDS = ['churchTerms', 'vanDyckWords'] as const;

export type GlossaryId = (typeof GLOSSARY_IDS)[number];

export type DefinitionSource = GlossaryId | 'bibleDictionary' | 'keyTerms' | 'translationWords' | 'acai';

export type Definition = { source: DefinitionSource; title: string; blocks: Block[] };

export type DictionaryEntry = { title: string; definitions: Definition[]; relatedTitles: string[] };

export type Redirect = { targetIndex: number };

/** A row of the search results. */
export type Headword = { title: string; summary: string };

/** Entries and redirects are numbered together, in the order of their keys. */
export type DictionaryIndex = {
  corpus: SearchCorpus;
  /** The index of the first record in each record file. */
  firstRecordIndexes: number[];
  indexesByGlossary: Record<GlossaryId, number[]>;
};

export const DICTIONARY_INDEX_FILE_NAME = 'index';

export const HEADWORDS_PER_FILE = 100;

/** The file is a `Headword[]`. */
export function getHeadwordFileName(fileIndex: number): string {
  return `headwords_${fileIndex}`;
}

/** The file is a `(DictionaryEntry | Redirect)[]`. */
export function getRecordFileName(fileIndex: number): string {
  return `records_${fileIndex}`;
}
