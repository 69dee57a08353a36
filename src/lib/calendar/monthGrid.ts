import { getEpochDay, type IsoDate } from '../dates/isoDate';
import { type ChurchDay, convertEpochDayToChurchDay } from './churchDay';
import { type Fast, findFast } from './fasts';
import { type Feast, listAnnualFeasts } from './feasts';

/** `month` is 1 for January through 12 for December. */
export type GregorianMonth = { year: number; month: number };

export type GridDay = { day: ChurchDay; feast?: Feast; fast?: Fast };

/** Seven cells from Sunday. A cell outside the month is undefined. */
export type GridWeek = (GridDay | undefined)[];

export function getGregorianMonth(isoDate: IsoDate): GregorianMonth {
  const [year, month] = isoDate.split('-').map(Number);
  return { year, month };
}

export function addMonths({ year, month }: GregorianMonth, monthCount: number): GregorianMonth {
  const monthIndex = year * 12 + month - 1 + monthCount;
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

function getFirstEpochDay({ year, month }: GregorianMonth): number {
  return getEpochDay(`${year}-${String(month).padStart(2, '0')}-01`);
}

export function listMonthDays(month: GregorianMonth): ChurchDay[] {
  const firstEpochDay = getFirstEpochDay(month);
  const dayCount = getFirstEpochDay(addMonths(month, 1)) - firstEpochDay;
  return Array.from({ length: dayCount }, (_, index) => convertEpochDayToChurchDay(firstEpochDay + index));
}

export function buildMonthGrid(month: GregorianMonth): GridWeek[] {
  const weeks: GridWeek[] = [];
  for (const day of listMonthDays(month)) {
    if (weeks.length === 0 || day.weekday === 0) weeks.push(Array(7).fill(undefined));
    weeks[weeks.length - 1][day.weekday] = { day, feast: listAnnualFeasts(day).at(0), fast: findFast(day) };
  }
  return weeks;
}
