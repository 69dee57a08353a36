import { type ChurchDay, WEEKDAYS } from '../calendar/churchDay';
import { COPTIC_MONTH_NAMES } from '../calendar/dateFormat';
import { findFast } from '../calendar/fasts';
import { listAnnualFeasts } from '../calendar/feasts';
import { findSeason } from '../calendar/seasons';
import { selectLectionaryRow } from './rowSelection';

const ORDINALS = ['الأول', 'الثاني', 'الثالث', 'الرابع', 'الخامس', 'السادس', 'السابع'];

/** By week. The seventh Sunday is Palm Sunday. */
const LENT_SUNDAY_NAMES = [
  'أحد الرفاع',
  'أحد الكنوز',
  'أحد التجربة',
  'أحد الابن الضال',
  'أحد السامرية',
  'أحد المخلّع',
  'أحد المولود أعمى',
];

/** Names the day as the lectionary does, where that is by its week and not by its date. */
function findWeekTitle(day: ChurchDay): string | undefined {
  const rowId = selectLectionaryRow(day);
  if (rowId[0] === 'sunday') {
    const [, month, sundayNumber] = rowId;
    return `الأحد ${ORDINALS[sundayNumber - 1]} من ${COPTIC_MONTH_NAMES[month - 1]}`;
  }

  const [table, week] = rowId;
  const isSunday = day.weekday === WEEKDAYS.sunday;
  if (table === 'lent' && isSunday) return LENT_SUNDAY_NAMES[week];
  if ((table === 'lent' || table === 'pentecost') && week > 0) {
    return `${isSunday ? 'الأحد' : 'الأسبوع'} ${ORDINALS[week - 1]}`;
  }
  return undefined;
}

/** Returns whichever the day has of a feast, a season, a fast and a week. An ordinary weekday has none. */
export function listDayTitles(day: ChurchDay): string[] {
  const feast = listAnnualFeasts(day).at(0);
  const titles = [
    feast?.name,
    findSeason(day)?.name,
    findFast(day)?.name,
    feast ? undefined : findWeekTitle(day),
  ];
  return titles.filter((title) => title !== undefined);
}
