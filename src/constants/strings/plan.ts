import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { formatDigits } from '@/lib/text/digits';
import { formatCount } from '@/lib/text/plural';

function formatDayCount(count: number): string {
  return formatCount(count, { one: 'يوم واحد', two: 'يومان', few: 'أيام', many: 'يومًا', other: 'يوم' });
}

export const planStrings = {
  title: 'الكتاب في سنة',
  invitation: 'اقرأ الكتاب المقدس كله في سنة',
  invitationHint: 'كل يوم قراءة من العهد القديم وقراءة من العهد الجديد.',
  startToday: 'ابدأ اليوم',
  chooseStartDate: 'اختر يومًا آخر للبداية',
  percentageLabel: 'نسبة ما قرأته',
  streakLabel: 'أيام متتالية',
  readToday: 'اقرأ قراءة اليوم',
  todayDone: 'أتممت قراءة اليوم',
  catchUp: 'عوّض',
  missed: 'فاتك',
  markDone: 'أتممت القراءة',
  markNotDone: 'إلغاء علامة الإتمام',
  restart: {
    title: 'البدء من جديد',
    confirmLabel: 'امسح تقدمي وابدأ',
    formatMessage: (date: string): string => `ستُمسح علامات الأيام التي قرأتها، وتبدأ الخطة من ${date}.`,
  },
  formatDay: (day: number): string => `اليوم ${formatDigits(day)}`,
  formatDayDone: (day: number): string => `أتممت اليوم ${formatDigits(day)}`,
  formatPercentage: (percentage: number): string => `${formatDigits(percentage)}٪`,
  formatMissedDays: (count: number): string => `فاتك ${formatDayCount(count)}`,
  formatPassages: (passageIds: string[]): string =>
    passageIds.map(parsePassageIdOrThrow).map(formatReference).join('، '),
};
