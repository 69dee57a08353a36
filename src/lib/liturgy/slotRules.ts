import type { ChurchDay } from '../calendar/churchDay';
import { isInHolyWeek } from '../calendar/seasons';
import type { Reading } from '../lectionary/readings';
import type { ReadingSlot } from './liturgyPack';

export function selectSlotReadings(slot: ReadingSlot, dayReadings: Reading[]): Reading[] {
  const readings = dayReadings.filter(({ service }) => service === slot.service);
  const gospelIndex = readings.findIndex(({ kind }) => kind === 'gospel');
  // Palm Sunday has a second psalm among its four Gospels.
  if (slot.kind === 'gospel') return readings.slice(gospelIndex);

  const earlierReadings = readings.slice(0, gospelIndex);
  // Bright Saturday's Matins has a Pauline epistle after its prophecy.
  if (slot.kind === 'prophecy') return earlierReadings.filter(({ kind }) => kind !== 'psalm');
  return earlierReadings.filter(({ kind }) => kind === slot.kind);
}

/** The petition follows the prophecies, which Matins has on the fasting weekdays that no feast displaces. */
export function hasFastPetition(day: ChurchDay, dayReadings: Reading[]): boolean {
  return (
    !isInHolyWeek(day) && dayReadings.some(({ service, kind }) => service === 'matins' && kind === 'prophecy')
  );
}
