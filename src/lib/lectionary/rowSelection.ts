import {
  type ChurchDay,
  convertEpochDayToChurchDay,
  EASTER_OFFSETS,
  isNativity,
  matchCopticDays,
  matchEasterOffsets,
  WEEKDAYS,
} from '../calendar/churchDay';
import { convertCopticDateToEpochDay, COPTIC_MONTHS } from '../calendar/copticDate';
import { isNativityParamoun, isTheophanyParamoun } from '../calendar/fasts';
import { isMonthlyFeastOfTheLord } from '../calendar/feasts';
import { isInHolyFifty, isInHolyWeek } from '../calendar/seasons';
import type { RowId } from './lectionaryPack';

const { thout, hatour, kiahk, toba, amshir, baramhat, bashans, mesra } = COPTIC_MONTHS;

/** Dates that keep their own readings on a Sunday, in Lent and in the Holy Fifty. */
const FIXED_FEAST_DAYS = [
  matchCopticDays(thout, 1),
  matchCopticDays(thout, 17, 19),
  matchCopticDays(kiahk, 30),
  matchCopticDays(toba, 6),
  matchCopticDays(toba, 11, 13),
  matchCopticDays(amshir, 8),
  matchCopticDays(baramhat, 10),
  matchCopticDays(baramhat, 29),
  matchCopticDays(bashans, 24),
  matchCopticDays(mesra, 13),
];

/** Days outside Holy Week that no fixed feast displaces. */
const PRIVILEGED_OFFSETS: number[] = [
  EASTER_OFFSETS.lastFridayOfLent,
  EASTER_OFFSETS.lazarusSaturday,
  EASTER_OFFSETS.easter,
  EASTER_OFFSETS.easterMonday,
  EASTER_OFFSETS.thomasSunday,
  EASTER_OFFSETS.ascension,
  EASTER_OFFSETS.pentecost,
];

const hasJonahReadings = matchEasterOffsets(EASTER_OFFSETS.jonahFastStart, EASTER_OFFSETS.jonahFeast);
const hasLentReadings = matchEasterOffsets(
  EASTER_OFFSETS.preparationSaturday,
  EASTER_OFFSETS.lazarusSaturday,
);

/** Applies the rules of precedence: the first that matches selects the day's readings. */
export function selectLectionaryRow(day: ChurchDay): RowId {
  const { coptic, weekday, easterOffset } = day;
  if (isInHolyWeek(day)) return ['pascha', easterOffset];
  if (isNativity(day)) return ['annual', kiahk, 29];
  if (isNativityParamoun(day)) return ['annual', kiahk, 28];
  if (isTheophanyParamoun(day)) return ['annual', toba, 10];
  if (hasFixedFeastReadings(day)) return ['annual', coptic.month, coptic.day];
  if (hasJonahReadings(day)) return ['jonah', easterOffset];
  if (hasLentReadings(day)) return ['lent', getWeekNumber(day, EASTER_OFFSETS.lentStart), weekday];
  if (isInHolyFifty(day)) return ['pentecost', getWeekNumber(day, EASTER_OFFSETS.easterMonday), weekday];
  if (weekday === WEEKDAYS.sunday) return selectSundayRow(day);
  return ['annual', coptic.month, coptic.day];
}

function hasFixedFeastReadings(day: ChurchDay): boolean {
  return FIXED_FEAST_DAYS.some((occursOn) => occursOn(day)) && !PRIVILEGED_OFFSETS.includes(day.easterOffset);
}

function getWeekNumber({ easterOffset }: ChurchDay, firstMondayOffset: number): number {
  return Math.floor((easterOffset - firstMondayOffset) / 7) + 1;
}

function selectSundayRow(sunday: ChurchDay): RowId {
  const { year, month, day } = sunday.coptic;
  const sundayNumber = Math.ceil(day / 7);

  const isNayrouzOnSunday = month === thout && day % 7 === 1;
  if (isNayrouzOnSunday) return ['sunday', thout, sundayNumber - 1];

  if (lacksFourthSundayOfKiahk(year)) {
    const isLastSundayOfHatour = month === hatour && day + 7 > 30;
    if (isLastSundayOfHatour) return ['sunday', kiahk, 1];
    if (month === kiahk) return ['sunday', kiahk, sundayNumber + 1];
  }
  return isMonthlyFeastOfTheLord(sunday) ? ['annual', baramhat, 29] : ['sunday', month, sundayNumber];
}

/** When Nativity or its Paramoun takes the fourth Sunday, the four Sundays of Kiahk begin a week early. */
function lacksFourthSundayOfKiahk(year: number): boolean {
  const lastCandidate = convertEpochDayToChurchDay(
    convertCopticDateToEpochDay({ year, month: kiahk, day: 28 }),
  );
  const fourthSunday = convertEpochDayToChurchDay(lastCandidate.epochDay - lastCandidate.weekday);
  return isNativity(fourthSunday) || isNativityParamoun(fourthSunday);
}
