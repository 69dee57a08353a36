import {
  type ChurchDay,
  type DayPredicate,
  EASTER_OFFSETS,
  getNativityDayOfKiahk,
  matchCopticDays,
  matchEasterOffsets,
} from './churchDay';
import { COPTIC_MONTHS } from './copticDate';

/** A named part of the year that is not simply a fast. */
type Season = { name: string; occursOn: DayPredicate };

export const isInHolyWeek = matchEasterOffsets(EASTER_OFFSETS.palmSunday, EASTER_OFFSETS.brightSaturday);
export const isInHolyFifty = matchEasterOffsets(EASTER_OFFSETS.easter, EASTER_OFFSETS.pentecost);

/** From Nativity to the Circumcision. */
export function isInNativitySeason({ coptic }: ChurchDay): boolean {
  if (coptic.month === COPTIC_MONTHS.kiahk) return coptic.day >= getNativityDayOfKiahk(coptic.year);
  return coptic.month === COPTIC_MONTHS.toba && coptic.day <= 6;
}

const SEASONS: Season[] = [
  { name: 'أيام النيروز', occursOn: matchCopticDays(COPTIC_MONTHS.thout, 1, 16) },
  { name: 'أيام الميلاد', occursOn: isInNativitySeason },
  { name: 'أسبوع الآلام', occursOn: isInHolyWeek },
  { name: 'الخماسين المقدسة', occursOn: isInHolyFifty },
];

export function findSeason(day: ChurchDay): Season | undefined {
  return SEASONS.find((season) => season.occursOn(day));
}

/** The Liturgy omits the Synaxarium in Holy Week and the Holy Fifty. */
export function isSynaxariumRead(day: ChurchDay): boolean {
  return !isInHolyWeek(day) && !isInHolyFifty(day);
}
