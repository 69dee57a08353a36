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
import { buildTitleCorpus, createEntryKey } from '@/lib/dictionary/titleSearch';
import type { PackContent } from '../../packImporter';
import { groupBySize } from '../sizeGroups';
import { summarizeBlocks } from '../summary';

const TARGET_FILE_SIZE_BYTES = 160_000;

/** `recordCount` leaves out the redirects. */
export function buildDictionaryPack(records: DictionaryEntry[]): PackContent {
  const files: PackContent['files'] = {};
  const titles = records.map((record) => record.title);
  for (let startIndex = 0; startIndex < records.length; startIndex += HEADWORDS_PER_FILE) {
    const headwords = records.slice(startIndex, startIndex + HEADWORDS_PER_FILE).map(createHeadword);
    files[getHeadwordFileName(startIndex / HEADWORDS_PER_FILE)] = headwords;
  }

  const storedRecords = records.map((record): DictionaryEntry | Redirect =>
    isRedirect(record) ? { targetIndex: titles.indexOf(record.relatedTitles[0]) } : record,
  );
  const recordGroups = groupBySize(storedRecords, TARGET_FILE_SIZE_BYTES);
  recordGroups.forEach((group, fileIndex) => (files[getRecordFileName(fileIndex)] = group));

  files[DICTIONARY_INDEX_FILE_NAME] = {
    corpus: buildTitleCorpus(titles.map(createEntryKey)),
    firstRecordIndexes: recordGroups.map((group) => storedRecords.indexOf(group[0])),
    indexesByGlossary: {
      churchTerms: listGlossaryIndexes(records, 'churchTerms'),
      vanDyckWords: listGlossaryIndexes(records, 'vanDyckWords'),
    },
  } satisfies DictionaryIndex;
  return { recordCount: records.filter((record) => !isRedirect(record)).length, files };
}

function isRedirect(record: DictionaryEntry): boolean {
  return record.definitions.length === 0;
}

function createHeadword(record: DictionaryEntry): Headword {
  const summary = isRedirect(record)
    ? `انظر: ${record.relatedTitles[0]}`
    : summarizeBlocks(record.definitions[0].blocks);
  return { title: record.title, summary };
}

function listGlossaryIndexes(records: DictionaryEntry[], glossaryId: GlossaryId): number[] {
  return records.flatMap(({ definitions }, index) =>
    definitions.some(({ source }) => source === glossaryId) ? index : [],
  );
}
