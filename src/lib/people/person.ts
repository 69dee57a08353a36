import type { EntityDetail } from '../entities/entityPack';

/** In display order. */
export const RELATIONS = ['father', 'mother', 'betrothed', 'spouse', 'child', 'sibling'] as const;

export type Relation = (typeof RELATIONS)[number];

export type RelativeIds = Partial<Record<Relation, string[]>>;

export type PersonDetail = EntityDetail & { isFemale: boolean; relativeIds: RelativeIds };
