import { getEpochDay, type IsoDate } from '../dates/isoDate';
import { type ChurchDay, convertEpochDayToChurchDay, getChurchDay } from './churchDay';
import { type Fast, findFast, listAnnualFasts } from './fasts';
import { type Feast, type FeastRank, listAnnualFeasts } from './feasts';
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
export function createOccasion(observance: Feast | Fast, day: ChurchDay): Occasion {
  return {
    id: observance.id,
    name: observance.name,
    kind: 'rank' in observance ? observance.rank : 'fast',
    firstDay: findBoundaryDay(observance, day, -1),
    lastDay: findBoundaryDay(observance, day, 1),
  };
}

/** Lists, by first day, the occasions that overlap the `dayCount` days from `startDate`. */
export function listOccasions(startDate: IsoDate, dayCount = DAYS_PER_YEAR): Occasion[] {
  const startEpochDay = getEpochDay(startDate);
  const occasions: Occasion[] = [];
  let previousObservances: (Feast | Fast)[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const day = convertEpochDayToChurchDay(startEpochDay + dayIndex);
    const observances = [...listAnnualFeasts(day), ...listAnnualFasts(day)];
    for (const observance of observances) {
      if (!previousObservances.includes(observance)) occasions.push(createOccasion(observance, day));
    }
    previousObservances = observances;
  }
  return occasions.sort((first, second) => first.firstDay.epochDay - second.firstDay.epochDay);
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
