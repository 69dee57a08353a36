import { getEpochDay, type IsoDate } from '../dates/isoDate';

/** `month` is 1 for Thout through 13 for Nasie. */
export type CopticDate = { year: number; month: number; day: number };

export type CopticMonthDay = Omit<CopticDate, 'year'>;

export const COPTIC_MONTHS = {
  thout: 1,
  baba: 2,
  hatour: 3,
  kiahk: 4,
  toba: 5,
  amshir: 6,
  baramhat: 7,
  baramouda: 8,
  bashans: 9,
  baouna: 10,
  abib: 11,
  mesra: 12,
  nasie: 13,
} as const;

/** The epoch day of 1 Thout of year 1, which is 29 August 284 in the Julian calendar. */
const ERA_START_EPOCH_DAY = -615_558;
const DAYS_PER_MONTH = 30;
const DAYS_PER_LEAP_CYCLE = 1461;

export function convertCopticDateToEpochDay({ year, month, day }: CopticDate): number {
  const elapsedLeapDayCount = Math.floor(year / 4);
  const yearStart = ERA_START_EPOCH_DAY + 365 * (year - 1) + elapsedLeapDayCount;
  return yearStart + DAYS_PER_MONTH * (month - 1) + day - 1;
}

export function convertEpochDayToCopticDate(epochDay: number): CopticDate {
  // The added 2 puts the leap day at the end of the third year of each cycle.
  const year = Math.floor((4 * (epochDay - ERA_START_EPOCH_DAY) + 2) / DAYS_PER_LEAP_CYCLE) + 1;
  const dayIndex = epochDay - convertCopticDateToEpochDay({ year, month: 1, day: 1 });
  return { year, month: Math.floor(dayIndex / DAYS_PER_MONTH) + 1, day: (dayIndex % DAYS_PER_MONTH) + 1 };
}

export function convertToCopticDate(isoDate: IsoDate): CopticDate {
  return convertEpochDayToCopticDate(getEpochDay(isoDate));
}
