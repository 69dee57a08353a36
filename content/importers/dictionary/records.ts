import type { Definition, DictionaryEntry } from '@/lib/dictionary/dictionaryPack';
import { createEntryKey } from '@/lib/dictionary/titleSearch';
import { demoteHeading } from '@/lib/text/blocks';

/** A definition with the titles that it links to. Without blocks, it is only a pointer to those titles. */
export type Draft = Definition & { linkedTitles: string[] };

/**
 * Returns one record for each key, in key order. A record without definitions redirects to its first related
 * title. Links to titles that have no definition are dropped, and so are redirects that are left without one.
 */
export function mergeDrafts(drafts: Draft[]): DictionaryEntry[] {
  const draftsByKey = new Map<string, Draft[]>();
  for (const draft of drafts) {
    const key = createEntryKey(draft.title);
    draftsByKey.set(key, [...(draftsByKey.get(key) ?? []), draft]);
  }

  function findDefinedTitle(title: string): string | undefined {
    return draftsByKey.get(createEntryKey(title))?.find(hasText)?.title;
  }

  return [...draftsByKey]
    .sort(([firstKey], [secondKey]) => (createSortKey(firstKey) < createSortKey(secondKey) ? -1 : 1))
    .map(([, keyDrafts]): DictionaryEntry => {
      const { title } = keyDrafts.find(hasText) ?? keyDrafts[0];
      const relatedTitles = keyDrafts
        .flatMap((draft) => draft.linkedTitles)
        .flatMap((linkedTitle) => findDefinedTitle(linkedTitle) ?? []);
      return {
        title,
        definitions: mergeDefinitions(keyDrafts.filter(hasText)),
        relatedTitles: [...new Set(relatedTitles)].filter((relatedTitle) => relatedTitle !== title),
      };
    })
    .filter(({ definitions, relatedTitles }) => definitions.length > 0 || relatedTitles.length > 0);
}

/** A hamza sorts as the letter that carries it, and a number such as «٦٦٦» after every word. */
function createSortKey(key: string): string {
  return key.replaceAll('ؤ', 'و').replaceAll('ئ', 'ي').replace(/^\d/, '\uFFFF$&');
}

function hasText(draft: Draft): boolean {
  return draft.blocks.length > 0;
}

/** Joins what one source says under one spelling. */
function mergeDefinitions(drafts: Draft[]): Definition[] {
  const definitions: Definition[] = [];
  for (const { source, title, blocks: draftBlocks } of drafts) {
    const blocks = draftBlocks.map(demoteHeading);
    const definition = definitions.find((other) => other.source === source && other.title === title);
    if (definition) definition.blocks.push(...blocks);
    else definitions.push({ source, title, blocks });
  }
  return definitions;
}
