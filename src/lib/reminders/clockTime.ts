import { z } from 'zod';
import type { IsoDate } from '../dates/isoDate';

/** A time of day on the device's clock, as `HH:mm`. */
export type ClockTime = string;

export const clockTimeSchema = z.iso.time({ precision: -1 });

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/**
 * Returns the one instant of `isoDate` that stands for `time` in the device's time zone. A time that occurs
 * twice gives its first occurrence. A time that daylight saving skips moves forward, or back where forward
 * would leave the date.
 */
export function getLocalInstant(isoDate: IsoDate, time: ClockTime): Date {
  const [year, month, day] = isoDate.split('-').map(Number);
  const { hour, minute } = parseClockTime(time);
  const instant = new Date(year, month - 1, day, hour, minute);
  return instant.getDate() === day ? instant : new Date(year, month - 1, day, hour - 1, minute);
}
