import type { EntitySummary } from '../entities/entityPack';

export const PLACE_KINDS = ['settlement', 'region', 'mountain', 'water', 'valley', 'island', 'site'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A position in Mercator degrees: `x` is the longitude, and `y` grows southward from the equator. */
export type MapPoint = { x: number; y: number };

export type PlaceSummary = EntitySummary & MapPoint & { kind: PlaceKind };
