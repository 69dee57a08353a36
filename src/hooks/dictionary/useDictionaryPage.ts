import type { UseQueryResult } from '@tanstack/react-query';
import { dictionaryStrings } from '@/constants/strings/dictionary';
import { type Definition, GLOSSARY_IDS } from '@/lib/dictionary/dictionaryPack';
import type { Block } from '@/lib/text/blocks';
import { readDictionaryEntry } from '@/repository/dictionary';
import { usePackQuery } from '../usePackQuery';

export type DictionaryPage = {
  title: string;
  blocks: Block[];
  relatedTitles: string[];
  hasImportedText: boolean;
};

export function useDictionaryPage(title: string): UseQueryResult<DictionaryPage | null> {
  return usePackQuery(['dictionaryPage', title], async (packReader) => {
    const entry = await readDictionaryEntry(packReader, title);
    if (!entry) return null;
    return {
      title: entry.title,
      blocks: entry.definitions.flatMap((definition) => listDefinitionBlocks(definition, entry.title)),
      relatedTitles: entry.relatedTitles,
      hasImportedText: !entry.definitions.every(isFromGlossary),
    };
  });
}

function isFromGlossary({ source }: Definition): boolean {
  return GLOSSARY_IDS.some((glossaryId) => glossaryId === source);
}

/** Words that differ only in their vowels share an entry, so a heading names a spelling that is not the entry's. */
function listDefinitionBlocks(definition: Definition, entryTitle: string): Block[] {
  const sourceName = dictionaryStrings.sources[definition.source];
  const heading = definition.title === entryTitle ? sourceName : `${sourceName}: ${definition.title}`;
  const blocks: Block[] = [{ type: 'heading', text: heading }, ...definition.blocks];
  if (isFromGlossary(definition)) blocks.push({ type: 'rubric', text: dictionaryStrings.glossaryNotice });
  return blocks;
}
