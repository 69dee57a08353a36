import type { RelativeIds } from '@/lib/people/person';
import type { AcaiEntity } from '../acai/entities';
import type { Family } from '../acai/overrides';

/** The source may link to any record of a relative, so each link is resolved to the merged person. */
export function buildFamiliesById(people: AcaiEntity[]): Record<string, Family> {
  const personIdsByRecordId = new Map(
    people.flatMap(({ id, recordIds }) => recordIds.map((recordId) => [recordId, id])),
  );

  function listPersonIds(recordIds: string | string[] = []): string[] {
    return [recordIds].flat().flatMap((recordId) => personIdsByRecordId.get(recordId) ?? []);
  }

  function buildFamily({ record, override }: AcaiEntity): Family {
    return {
      fatherId: listPersonIds(record.father)[0] ?? null,
      motherId: listPersonIds(record.mother)[0] ?? null,
      spouseIds: listPersonIds(record.partners),
      betrothedIds: [],
      siblingIds: listPersonIds(record.siblings),
      ...override.family,
    };
  }

  return Object.fromEntries(people.map((person) => [person.id, buildFamily(person)]));
}

/**
 * Every link holds in both directions, so an override on one side cannot leave the reverse link behind:
 * children derive from their own parents, and the other relations need both sides to name each other.
 */
export function resolveRelativeIds(personId: string, familiesById: Record<string, Family>): RelativeIds {
  const family = familiesById[personId];

  function listParentIds(field: 'fatherId' | 'motherId'): string[] {
    const parentId = family[field];
    return parentId && parentId in familiesById ? [parentId] : [];
  }

  function listMutualIds(field: 'spouseIds' | 'betrothedIds' | 'siblingIds'): string[] {
    return [...new Set(family[field])].filter(
      (id) => id !== personId && familiesById[id]?.[field].includes(personId),
    );
  }

  const relativeIds: Required<RelativeIds> = {
    father: listParentIds('fatherId'),
    mother: listParentIds('motherId'),
    betrothed: listMutualIds('betrothedIds'),
    spouse: listMutualIds('spouseIds'),
    child: Object.keys(familiesById).filter((id) =>
      [familiesById[id].fatherId, familiesById[id].motherId].includes(personId),
    ),
    sibling: listMutualIds('siblingIds'),
  };
  return Object.fromEntries(Object.entries(relativeIds).filter(([, ids]) => ids.length > 0));
}
