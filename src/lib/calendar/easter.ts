import { convertCopticDateToEpochDay, COPTIC_MONTHS } from './copticDate';

/** The Gregorian year minus the Coptic year, from January to August. */
const YEAR_DIFFERENCE = 284;

/** The Julian computus. It counts days from Julian 22 March, which is always 26 Baramhat. */
export function computeEasterEpochDay(copticYear: number): number {
  const year = copticYear + YEAR_DIFFERENCE;
  const daysToFullMoon = (19 * (year % 19) + 15) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) - daysToFullMoon + 34) % 7;
  const earliestEaster = { year: copticYear, month: COPTIC_MONTHS.baramhat, day: 26 };
  return convertCopticDateToEpochDay(earliestEaster) + daysToFullMoon + daysToSunday;
}
