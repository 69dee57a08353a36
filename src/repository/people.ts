import type { EntitySummary } from '@/lib/entities/entityPack';
import { type Relation, RELATIONS } from '@/lib/people/person';
import type { PackReader } from '@/services/packReader';
import { type Entity, readEntity, readEntityIndex } from './entities';

export type Person = Entity<'people'> & { family: { relation: Relation; relatives: EntitySummary[] }[] };

/** Returns null for an unknown id. */
export async function readPerson(packReader: PackReader, personId: string): Promise<Person | null> {
  const person = await readEntity(packReader, 'people', personId);
  if (!person) return null;

  const { entities } = await readEntityIndex(packReader, 'people');
  const family = RELATIONS.flatMap((relation) => {
    const relativeIds = person.relativeIds[relation];
    return relativeIds ? { relation, relatives: entities.filter(({ id }) => relativeIds.includes(id)) } : [];
  });
  return { ...person, family };
}
