import { getWeekday, type IsoDate } from '../dates/isoDate';
import { formatDigits } from '../text/digits';
import type { CopticDate, CopticMonthDay } from './copticDate';
import type { GregorianMonth } from './monthGrid';

/** Index 0 is Sunday. */
export const WEEKDAY_NAMES = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];

export const GREGORIAN_MONTH_NAMES = [
  'يناير',
  'فبراير',
  'مارس',
  'أبريل',
  'مايو',
  'يونيو',
  'يوليو',
  'أغسطس',
  'سبتمبر',
  'أكتوبر',
  'نوفمبر',
  'ديسمبر',
];

export const COPTIC_MONTH_NAMES = [
  'توت',
  'بابه',
  'هاتور',
  'كيهك',
  'طوبة',
  'أمشير',
  'برمهات',
  'برمودة',
  'بشنس',
  'بؤونة',
  'أبيب',
  'مسرى',
  'النسيء',
];

/** «الخميس» */
export function formatWeekday(isoDate: IsoDate): string {
  return WEEKDAY_NAMES[getWeekday(isoDate)];
}

/** «١١ سبتمبر» */
export function formatGregorianMonthDay(isoDate: IsoDate): string {
  const [, month, day] = isoDate.split('-').map(Number);
  return `${formatDigits(day)} ${GREGORIAN_MONTH_NAMES[month - 1]}`;
}

/** «١١ سبتمبر ٢٠٢٥» */
export function formatGregorianDate(isoDate: IsoDate): string {
  return `${formatGregorianMonthDay(isoDate)} ${formatDigits(isoDate.slice(0, 4))}`;
}

/** «الخميس ١١ سبتمبر ٢٠٢٥» */
export function formatFullDate(isoDate: IsoDate): string {
  return `${formatWeekday(isoDate)} ${formatGregorianDate(isoDate)}`;
}

/** «١ توت» */
export function formatCopticMonthDay({ month, day }: CopticMonthDay): string {
  return `${formatDigits(day)} ${COPTIC_MONTH_NAMES[month - 1]}`;
}

/** «١ توت ١٧٤٢» */
export function formatCopticDate(copticDate: CopticDate): string {
  return `${formatCopticMonthDay(copticDate)} ${formatDigits(copticDate.year)}`;
}

/** «سبتمبر ٢٠٢٥» */
export function formatGregorianMonth({ year, month }: GregorianMonth): string {
  return `${GREGORIAN_MONTH_NAMES[month - 1]} ${formatDigits(year)}`;
}

/** «كيهك – طوبة ١٧٤٣», or across a new year «مسرى ١٧٤١ – توت ١٧٤٢» */
export function formatCopticMonthRange(first: CopticDate, last: CopticDate): string {
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  return formatDigits(
    `${COPTIC_MONTH_NAMES[first.month - 1]}${firstYear} – ${COPTIC_MONTH_NAMES[last.month - 1]} ${last.year}`,
  );
}
