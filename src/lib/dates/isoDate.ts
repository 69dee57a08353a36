/** A calendar day as `YYYY-MM-DD`, with no time zone. */
export type IsoDate = string;

const MILLISECONDS_PER_UTC_DAY = 86_400_000;

/** Returns the calendar day that the device's clock shows at `instant`. */
export function getLocalIsoDate(instant: Date): IsoDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return convertEpochDayToIsoDate(utcMidnight / MILLISECONDS_PER_UTC_DAY);
}

/** Counts days since 1970-01-01 in UTC, where every day has the same length. */
export function getEpochDay(isoDate: IsoDate): number {
  if (!isValidIsoDate(isoDate)) {
    throw new RangeError(`isoDate must be an existing day as YYYY-MM-DD, received "${isoDate}"`);
  }
  return Date.parse(isoDate) / MILLISECONDS_PER_UTC_DAY;
}

export function isValidIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function convertEpochDayToIsoDate(epochDay: number): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_UTC_DAY).toISOString().slice(0, 10);
}

export function addDaysToIsoDate(isoDate: IsoDate, dayCount: number): IsoDate {
  return convertEpochDayToIsoDate(getEpochDay(isoDate) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(isoDate: IsoDate): number {
  return new Date(getEpochDay(isoDate) * MILLISECONDS_PER_UTC_DAY).getUTCDay();
}
