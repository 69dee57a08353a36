import { getEpochDay, type IsoDate } from '../dates/isoDate';
import { type ChurchDay, convertEpochDayToChurchDay, getChurchDay } from './churchDay';
import { type Fast, findFast, listAnnualFasts } from './fasts';
import { type Feast, type FeastRank, listAnnualFeasts } from './feasts';
import { type GregorianMonth, listMonthDays } from './monthGrid';
import { findSeason } from './seasons';

/** One occurrence of an annual feast or fast, however many days it lasts. */
export type Occasion = {
  id: string;
  name: string;
  kind: FeastRank | 'fast';
  firstDay: ChurchDay;
  lastDay: ChurchDay;
};

const DAYS_PER_YEAR = 365;

/** Returns the day's annual feast, else its season, else its fast. An ordinary day has none. */
export function getOccasionName(day: ChurchDay): string | undefined {
  return (listAnnualFeasts(day).at(0) ?? findSeason(day) ?? findFast(day))?.name;
}

/** Returns the last consecutive day of `observance` from `day`, going forward (1) or backward (-1). */
function findBoundaryDay(observance: Feast | Fast, day: ChurchDay, step: 1 | -1): ChurchDay {
  const adjacentDay = convertEpochDayToChurchDay(day.epochDay + step);
  return observance.occursOn(adjacentDay) ? findBoundaryDay(observance, adjacentDay, step) : day;
}

/** `observance` must occur on `day`. */
function createOccasion(observance: Feast | Fast, day: ChurchDay): Occasion {
  return {
    id: observance.id,
    name: observance.name,
    kind: 'rank' in observance ? observance.rank : 'fast',
    firstDay: findBoundaryDay(observance, day, -1),
    lastDay: findBoundaryDay(observance, day, 1),
  };
}

/** Lists, by first day, the first occurrence of each feast and fast in the `dayCount` days from `startDate`. */
export function listOccasions(startDate: IsoDate, dayCount = DAYS_PER_YEAR): Occasion[] {
  const startEpochDay = getEpochDay(startDate);
  const occasions = new Map<Feast | Fast, Occasion>();
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const day = convertEpochDayToChurchDay(startEpochDay + dayIndex);
    for (const observance of [...listAnnualFeasts(day), ...listAnnualFasts(day)]) {
      if (!occasions.has(observance)) occasions.set(observance, createOccasion(observance, day));
    }
  }
  return [...occasions.values()].sort((first, second) => first.firstDay.epochDay - second.firstDay.epochDay);
}

export function listMonthOccasions(month: GregorianMonth): Occasion[] {
  const days = listMonthDays(month);
  return listOccasions(days[0].date, days.length);
}

export function countDaysUntilOccasion(isoDate: IsoDate, { firstDay }: Occasion): number {
  return firstDay.epochDay - getEpochDay(isoDate);
}

/** Returns the first annual feast that begins after `isoDate`. */
export function findNextFeast(isoDate: IsoDate): Occasion {
  const currentDay = getChurchDay(isoDate);
  for (let epochDay = currentDay.epochDay + 1; ; epochDay++) {
    const day = convertEpochDayToChurchDay(epochDay);
    const feast = listAnnualFeasts(day).find(
      ({ rank, occursOn }) => rank !== 'holyDay' && !occursOn(currentDay),
    );
    if (feast) return createOccasion(feast, day);
  }
}
