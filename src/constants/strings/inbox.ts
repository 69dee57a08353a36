import { formatCount } from '@/lib/text/plural';
import { DURATION_FORMS } from './network';

export const inboxStrings = {
  title: 'الرسائل',
  filters: { all: 'الوارد', saved: 'المحفوظة' },
  empty: { title: 'لا توجد رسائل بعد', hint: 'تصلك هنا الرسائل الروحية، ويمكنك حفظ ما تحب منها.' },
  emptySaved: { title: 'لم تحفظ رسالة بعد', hint: 'احفظ رسالة من الوارد لتقرأها دون إنترنت.' },
  unread: 'جديدة',
  save: 'حفظ الرسالة',
  unsave: 'إلغاء الحفظ',
  unsaved: 'أُزيلت من المحفوظة',
  feastNews: 'أخبار الأعياد والمناسبات',
  formatDaysUntil: (dayCount: number): string =>
    ['اليوم', 'غدًا'][dayCount] ?? `بعد ${formatCount(dayCount, DURATION_FORMS.day)}`,
};
