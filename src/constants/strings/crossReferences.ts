import { formatCount } from '@/lib/text/plural';

export const crossReferenceStrings = {
  title: 'الشواهد',
  empty: 'لا توجد شواهد لهذا النص',
  emptyHint: 'ارجع واختر آية أخرى. لا تشمل الشواهد الأسفار القانونية الثانية.',
  formatReferenceCount: (count: number): string =>
    formatCount(count, { one: 'شاهد واحد', two: 'شاهدان', few: 'شواهد', many: 'شاهدًا', other: 'شاهد' }),
};
