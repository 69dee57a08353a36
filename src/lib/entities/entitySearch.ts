import { searchCorpus } from '../search/corpus';
import { findQueryRejection, parseSearchQuery } from '../search/query';
import type { EntityIndexFile, EntitySearchFile, EntitySummary } from './entityPack';

export type EntityOrder = 'mostMentioned' | 'alphabetical';

/** Returns the matches of `query`, best first, or every entity in `order` while the query is too short. */
export function searchEntities<Summary extends EntitySummary>(
  { entities, normalizedNames, alphabeticalIndexes, corpus }: EntityIndexFile<Summary> & EntitySearchFile,
  query: string,
  order: EntityOrder = 'mostMentioned',
): Summary[] {
  const rejection = findQueryRejection(query);
  if (rejection === 'tooLong') return [];
  if (rejection)
    return order === 'alphabetical' ? alphabeticalIndexes.map((index) => entities[index]) : entities;

  const parsedQuery = parseSearchQuery(query);
  const spellings = [...parsedQuery.phrase, ...parsedQuery.terms[0]].map((spelling) => spelling.trim());

  // The sort is stable, so the most mentioned stay first within a rank.
  return searchCorpus(corpus, parsedQuery)
    .map((index) => ({ entity: entities[index], rank: rankName(normalizedNames[index], spellings) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entity }) => entity);
}

/** An exact name ranks before a name that starts with the query, and that before any other match. */
function rankName(normalizedName: string, spellings: string[]): number {
  if (spellings.includes(normalizedName)) return 0;
  return spellings.some((spelling) => normalizedName.startsWith(spelling)) ? 1 : 2;
}
