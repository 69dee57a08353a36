import {
  type ChurchDay,
  type DayPredicate,
  EASTER_OFFSETS,
  getNativityDayOfKiahk,
  isNativity,
  matchCopticDays,
  matchEasterOffsets,
  WEEKDAYS,
} from './churchDay';
import { convertCopticDateToEpochDay, COPTIC_MONTHS } from './copticDate';
import { isTheophany } from './feasts';
import { isInHolyFifty } from './seasons';

export type Fast = { id: string; name: string; allowsFish: boolean; occursOn: DayPredicate };

const { hatour, kiahk, toba, abib, mesra } = COPTIC_MONTHS;

/** Counts within the Coptic year of `from`, so the result is negative after the date. */
function countDaysUntil(from: ChurchDay, month: number, day: number): number {
  return convertCopticDateToEpochDay({ year: from.coptic.year, month, day }) - from.epochDay;
}

function countDaysUntilNativity(day: ChurchDay): number {
  return countDaysUntil(day, kiahk, getNativityDayOfKiahk(day.coptic.year));
}

/** A Paramoun is the eve of its feast. Before a Sunday or a Monday it extends back to the Friday. */
function isParamoun(day: ChurchDay, daysUntilFeast: number): boolean {
  if (daysUntilFeast < 1) return false;

  const feastWeekday = (day.weekday + daysUntilFeast) % 7;
  if (feastWeekday === WEEKDAYS.sunday) return daysUntilFeast <= 2;
  if (feastWeekday === WEEKDAYS.monday) return daysUntilFeast <= 3;
  return daysUntilFeast === 1;
}

export function isNativityParamoun(day: ChurchDay): boolean {
  return isParamoun(day, countDaysUntilNativity(day));
}

export function isTheophanyParamoun(day: ChurchDay): boolean {
  return isParamoun(day, countDaysUntil(day, toba, 11));
}

function isInNativityFast(day: ChurchDay): boolean {
  return countDaysUntil(day, hatour, 16) <= 0 && countDaysUntilNativity(day) > 0;
}

function isInApostlesFast(day: ChurchDay): boolean {
  return day.easterOffset > EASTER_OFFSETS.pentecost && countDaysUntil(day, abib, 5) > 0;
}

export const isInJonahFast = matchEasterOffsets(EASTER_OFFSETS.jonahFastStart, EASTER_OFFSETS.jonahFeast - 1);
const isInGreatFast = matchEasterOffsets(EASTER_OFFSETS.lentStart, EASTER_OFFSETS.brightSaturday);

function matchWeeklyFast(weekday: number): DayPredicate {
  return (day) => day.weekday === weekday && !isInHolyFifty(day) && !isNativity(day) && !isTheophany(day);
}

const ANNUAL_FASTS: Fast[] = [
  { id: 'nativityParamoun', name: 'برامون الميلاد', allowsFish: false, occursOn: isNativityParamoun },
  { id: 'theophanyParamoun', name: 'برامون الغطاس', allowsFish: false, occursOn: isTheophanyParamoun },
  { id: 'nativityFast', name: 'صوم الميلاد', allowsFish: true, occursOn: isInNativityFast },
  { id: 'jonahFast', name: 'صوم يونان', allowsFish: false, occursOn: isInJonahFast },
  { id: 'greatFast', name: 'الصوم الكبير', allowsFish: false, occursOn: isInGreatFast },
  { id: 'apostlesFast', name: 'صوم الرسل', allowsFish: true, occursOn: isInApostlesFast },
  { id: 'virginFast', name: 'صوم العذراء', allowsFish: true, occursOn: matchCopticDays(mesra, 1, 15) },
];

const WEEKLY_FASTS: Fast[] = [
  { id: 'wednesday', name: 'صوم الأربعاء', allowsFish: false, occursOn: matchWeeklyFast(WEEKDAYS.wednesday) },
  { id: 'friday', name: 'صوم الجمعة', allowsFish: false, occursOn: matchWeeklyFast(WEEKDAYS.friday) },
];

/** In order of precedence. */
const FASTS = [...ANNUAL_FASTS, ...WEEKLY_FASTS];

/** Returns two fasts on the Paramoun of Nativity, which is also the end of the Nativity Fast. */
export function listAnnualFasts(day: ChurchDay): Fast[] {
  return ANNUAL_FASTS.filter((fast) => fast.occursOn(day));
}

export function findFast(day: ChurchDay): Fast | undefined {
  return FASTS.find((fast) => fast.occursOn(day));
}

/** The strictest fast of the day decides, so a Wednesday of the Nativity Fast has no fish. */
export function isFishAllowed(day: ChurchDay): boolean {
  return FASTS.every((fast) => fast.allowsFish || !fast.occursOn(day));
}
