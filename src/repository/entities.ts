import { formatPassageId, listVerseLocations, type Passage } from '@/lib/bible/passage';
import {
  ENTITY_INDEX_FILE_NAME,
  ENTITY_SEARCH_FILE_NAME,
  type EntityDetail,
  type EntityIndexFile,
  type EntitySearchFile,
  type EntityPackName,
  type EntitySummary,
  getDetailFileName,
  MENTION_FILE_NAME,
  type MentionFile,
} from '@/lib/entities/entityPack';
import type { PersonDetail } from '@/lib/people/person';
import type { PlaceSummary } from '@/lib/places/place';
import type { PackReader } from '@/services/packReader';

type Summaries = { people: EntitySummary; places: PlaceSummary };
type Details = { people: PersonDetail; places: EntityDetail };

export type Entity<Name extends EntityPackName = EntityPackName> = Summaries[Name] &
  Details[Name] & { namesakes: Summaries[Name][] };

export function readEntityIndex<Name extends EntityPackName>(
  packReader: PackReader,
  packName: Name,
): Promise<EntityIndexFile<Summaries[Name]>> {
  return packReader.readJson(packName, ENTITY_INDEX_FILE_NAME);
}

export function readEntitySearchFile(
  packReader: PackReader,
  packName: EntityPackName,
): Promise<EntitySearchFile> {
  return packReader.readJson(packName, ENTITY_SEARCH_FILE_NAME);
}

/** Returns the input of `searchEntities`. */
export async function readSearchableEntities<Name extends EntityPackName>(
  packReader: PackReader,
  packName: Name,
): Promise<EntityIndexFile<Summaries[Name]> & EntitySearchFile> {
  const index = await readEntityIndex(packReader, packName);
  const searchFile = await readEntitySearchFile(packReader, packName);
  return { ...index, ...searchFile };
}

/** Returns null for an unknown id. */
export async function readEntity<Name extends EntityPackName>(
  packReader: PackReader,
  packName: Name,
  entityId: string,
): Promise<Entity<Name> | null> {
  const { entities } = await readEntityIndex(packReader, packName);
  const index = entities.findIndex(({ id }) => id === entityId);
  if (index === -1) return null;

  const details = await packReader.readJson<Record<string, Details[Name]>>(
    packName,
    getDetailFileName(index),
  );
  const namesakes = entities.filter(({ id, name }) => name === entities[index].name && id !== entityId);
  return { ...entities[index], ...details[entityId], namesakes };
}

/** Returns the entities that `passage` mentions, in the order of its verses. */
export async function readMentionedEntities<Name extends EntityPackName>(
  packReader: PackReader,
  packName: Name,
  passage: Passage,
): Promise<Summaries[Name][]> {
  const [{ entities }, mentions] = await Promise.all([
    readEntityIndex(packReader, packName),
    packReader.readJson<MentionFile>(packName, MENTION_FILE_NAME),
  ]);
  const indexes = listVerseLocations(passage).flatMap((verse) => mentions[formatPassageId(verse)] ?? []);
  return [...new Set(indexes)].map((index) => entities[index]);
}
