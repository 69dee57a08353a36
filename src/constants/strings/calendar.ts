import { formatCopticMonthDay, formatGregorianMonthDay, formatWeekday } from '@/lib/calendar/dateFormat';
import type { FeastRank } from '@/lib/calendar/feasts';
import type { Occasion } from '@/lib/calendar/occasions';
import { formatCount } from '@/lib/text/plural';

const DAY_FORMS = { one: 'يوم واحد', two: 'يومين', few: 'أيام', many: 'يومًا', other: 'يوم' };

const RANK_NAMES: Record<FeastRank, string> = {
  major: 'من الأعياد السيدية الكبرى',
  minor: 'من الأعياد السيدية الصغرى',
  general: 'من أعياد الكنيسة',
  holyDay: 'من الأيام المقدسة',
  marian: 'من أعياد السيدة العذراء',
  monthly: 'تذكار شهري',
};

/** `dayCount` is negative for an occasion that began on an earlier day. */
function formatCountdown(dayCount: number): string {
  if (dayCount < 0) return 'الآن';
  if (dayCount === 0) return 'اليوم';
  return dayCount === 1 ? 'غدًا' : `بعد ${formatCount(dayCount, DAY_FORMS)}`;
}

function formatOccasionDates({ firstDay, lastDay }: Occasion): string {
  const dayCount = lastDay.epochDay - firstDay.epochDay + 1;
  const firstDate = formatGregorianMonthDay(firstDay.date);
  return dayCount === 1
    ? `${formatWeekday(firstDay.date)} ${firstDate}، ${formatCopticMonthDay(firstDay.coptic)}`
    : `من ${firstDate} إلى ${formatGregorianMonthDay(lastDay.date)}، لمدة ${formatCount(dayCount, DAY_FORMS)}`;
}

export const calendarStrings = {
  title: 'التقويم القبطي',
  dayTitle: 'يوم الكنيسة',
  today: 'اليوم',
  goToToday: 'العودة إلى اليوم',
  goToDate: 'اذهب إلى تاريخ',
  chooseDay: 'اختر اليوم',
  chooseMonth: 'اختر الشهر والسنة',
  previousDay: 'اليوم السابق',
  nextDay: 'اليوم التالي',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
  previousYear: 'السنة السابقة',
  nextYear: 'السنة التالية',
  previousDecade: 'قبل عشر سنوات',
  nextDecade: 'بعد عشر سنوات',
  feast: 'عيد أو يوم مقدس',
  fast: 'صوم',
  copticDayLegend: 'الرقم الصغير هو اليوم القبطي',
  ordinaryDay: 'من الأيام السنوية',
  monthOccasions: 'أعياد الشهر وأصوامه',
  occasions: 'المناسبات القادمة',
  nextFeast: 'العيد القادم',
  fishAllowed: 'يُسمح بأكل السمك في هذا اليوم',
  fishNotAllowed: 'لا يؤكل السمك في هذا اليوم',
  annunciationOmitted: 'لا يُحتفل بعيد البشارة هذا العام، لوقوعه بين جمعة ختام الصوم وثاني أيام القيامة.',
  rankNames: RANK_NAMES,
  formatCountdown,
  formatOccasionDates,
};
