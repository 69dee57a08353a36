import type { CopticMonthDay } from '@/lib/calendar/copticDate';
import { formatCopticMonthDay } from '@/lib/calendar/dateFormat';
import { formatCount } from '@/lib/text/plural';

export const synaxariumStrings = {
  title: 'السنكسار',
  today: 'سنكسار اليوم',
  searchField: 'ابحث عن قديس',
  noResults: 'لا توجد سير مطابقة',
  noResultsHint: 'جرّب الاسم وحده دون لقب، أو اكتب أوله فقط.',
  formatDayTitle: (copticDate: CopticMonthDay): string => `سنكسار ${formatCopticMonthDay(copticDate)}`,
  formatLifeMatch: (copticDate: string): string => `${copticDate}، ورد في نص السيرة`,
  formatLifeCount: (count: number): string =>
    formatCount(count, { one: 'سيرة واحدة', two: 'سيرتان', few: 'سير', many: 'سيرة' }),
};
