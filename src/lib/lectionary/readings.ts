import type { Passage } from '../bible/passage';
import { formatReference } from '../bible/referenceFormat';

type PaschaHour = 1 | 3 | 6 | 9 | 11;

/**
 * A date's `vespers` is prayed on the previous evening.
 * In Holy Week, its `eveHour` services are prayed on its own evening and belong to the next day.
 */
export type ServiceId =
  | 'vespers'
  | 'matins'
  | 'liturgy'
  | 'generalFuneral'
  | 'laqqan'
  | 'apocalypse'
  | `dayHour${PaschaHour | 12}`
  | `eveHour${PaschaHour}`;

export type ReadingKind = 'prophecy' | 'pauline' | 'catholic' | 'acts' | 'psalm' | 'gospel' | 'revelation';

/** `passages` are from one book and in the order read, which for a psalm is not always ascending. */
export type Reading = { service: ServiceId; kind: ReadingKind; passages: Passage[] };

/** Keeps the order of the readings. */
export function listServiceIds(readings: Reading[]): ServiceId[] {
  return [...new Set(readings.map(({ service }) => service))];
}

export function listServiceReadings(readings: Reading[], serviceId: ServiceId): Reading[] {
  return readings.filter(({ service }) => service === serviceId);
}

/** Falls back to the Liturgy, and on a day without one to the first service. */
export function selectServiceId(serviceIds: ServiceId[], requestedServiceId?: string): ServiceId {
  const defaultServiceId = serviceIds.includes('liturgy') ? 'liturgy' : serviceIds[0];
  return serviceIds.find((id) => id === requestedServiceId) ?? defaultServiceId;
}

export function isEveService(serviceId: ServiceId): boolean {
  return serviceId.startsWith('eveHour');
}

export function findGospel(readings: Reading[], serviceId: ServiceId): Reading | undefined {
  return readings.find(({ service, kind }) => service === serviceId && kind === 'gospel');
}

export function formatReadingReference({ passages }: Reading): string {
  return passages.map(formatReference).join('، ');
}
