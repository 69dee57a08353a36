import type { SearchCorpus } from '../search/corpus';
import type { Block } from '../text/blocks';

/** An entity is a person or a place. Their packs have the same layout. */
export type EntityPackName = 'people' | 'places';

export type EntitySummary = {
  id: string;
  name: string;
  /** Tells namesakes apart, as «ابن زبدي» does. May be empty for a unique name. */
  qualifier: string;
  verseCount: number;
};

export type EntityDetail = {
  vocalizedName: string;
  description: Block[];
  /** The part of a dictionary article that concerns this entity. */
  article: Block[];
  /** In the order of the books. */
  verseIds: string[];
};

export type EntityIndexFile<Summary extends EntitySummary = EntitySummary> = {
  /** The most mentioned first. */
  entities: Summary[];
};

/** Only the screens that list every entity read it. */
export type EntitySearchFile = {
  /** The name of each entity as search compares it, so that ranking normalizes nothing on the phone. */
  normalizedNames: string[];
  /** The indexes of the entities, ordered by name. */
  alphabeticalIndexes: number[];
  /** One document per entity: its name, qualifier and other names. */
  corpus: SearchCorpus;
};

/** The indexes of the entities that each verse mentions, by verse id. */
export type MentionFile = Partial<Record<string, number[]>>;

export const ENTITY_INDEX_FILE_NAME = 'index';
export const ENTITY_SEARCH_FILE_NAME = 'search';
export const MENTION_FILE_NAME = 'mentions';

const DETAIL_FILE_COUNT = 48;

/** A detail file maps ids to details. Neighbours go to different files, which spreads the long articles. */
export function getDetailFileName(entityIndex: number): string {
  return `details_${entityIndex % DETAIL_FILE_COUNT}`;
}
