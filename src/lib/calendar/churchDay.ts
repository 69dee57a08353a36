import { convertEpochDayToIsoDate, getEpochDay, type IsoDate } from '../dates/isoDate';
import { convertEpochDayToCopticDate, type CopticDate, COPTIC_MONTHS } from './copticDate';
import { computeEasterEpochDay } from './easter';

/** A day's position in the week, the Coptic year and the Easter cycle: the input of every church rule. */
export type ChurchDay = {
  date: IsoDate;
  epochDay: number;
  coptic: CopticDate;
  /** 0 for Sunday through 6 for Saturday. */
  weekday: number;
  /** Days since Easter of the same Coptic year; negative before it. */
  easterOffset: number;
};

export type DayPredicate = (day: ChurchDay) => boolean;

export const WEEKDAYS = { sunday: 0, monday: 1, wednesday: 3, friday: 5 } as const;

export const EASTER_OFFSETS = {
  jonahFastStart: -69,
  jonahFeast: -66,
  preparationSaturday: -57,
  lentStart: -55,
  lastFridayOfLent: -9,
  lazarusSaturday: -8,
  palmSunday: -7,
  covenantThursday: -3,
  goodFriday: -2,
  brightSaturday: -1,
  easter: 0,
  easterMonday: 1,
  thomasSunday: 7,
  ascension: 39,
  pentecost: 49,
} as const;

export function convertEpochDayToChurchDay(epochDay: number): ChurchDay {
  const coptic = convertEpochDayToCopticDate(epochDay);
  const easterOffset = epochDay - computeEasterEpochDay(coptic.year);
  // Easter is a Sunday, so the offset also gives the weekday.
  const weekday = ((easterOffset % 7) + 7) % 7;
  return { date: convertEpochDayToIsoDate(epochDay), epochDay, coptic, weekday, easterOffset };
}

export function getChurchDay(isoDate: IsoDate): ChurchDay {
  return convertEpochDayToChurchDay(getEpochDay(isoDate));
}

/** Nativity stays on 7 January, so it begins a day early in the year after a Coptic leap year. */
export function getNativityDayOfKiahk(copticYear: number): number {
  return copticYear % 4 === 0 ? 28 : 29;
}

export function isNativity({ coptic }: ChurchDay): boolean {
  if (coptic.month !== COPTIC_MONTHS.kiahk) return false;
  return coptic.day === 29 || coptic.day === getNativityDayOfKiahk(coptic.year);
}

/** The range is inclusive. */
export function matchCopticDays(month: number, firstDay: number, lastDay = firstDay): DayPredicate {
  return ({ coptic }) => coptic.month === month && coptic.day >= firstDay && coptic.day <= lastDay;
}

/** The range is inclusive. */
export function matchEasterOffsets(firstOffset: number, lastOffset = firstOffset): DayPredicate {
  return ({ easterOffset }) => easterOffset >= firstOffset && easterOffset <= lastOffset;
}
