import type { ShelfId } from '@/lib/library/libraryPack';
import { formatCount, type PluralForms } from '@/lib/text/plural';

const ITEM_FORMS: Record<ShelfId, PluralForms> = {
  bibleStories: { one: 'قصة واحدة', two: 'قصتان', few: 'قصص', many: 'قصة' },
  bookIntroductions: { one: 'مقدمة واحدة', two: 'مقدمتان', few: 'مقدمات', many: 'مقدمة' },
  themes: { one: 'مقال واحد', two: 'مقالان', few: 'مقالات', many: 'مقالًا', other: 'مقال' },
  profiles: { one: 'سيرة واحدة', two: 'سيرتان', few: 'سِيَر', many: 'سيرة' },
};

export const libraryStrings = {
  title: 'المكتبة',
  notice: 'هذه الكتب من مصادر غير قبطية. اختصرناها وحذفنا منها ما وجدناه مخالفًا لتعليم الكنيسة.',
  shelves: {
    bibleStories: 'قصص الكتاب المقدس',
    bookIntroductions: 'مقدمات الأسفار',
    themes: 'دراسات كتابية',
    profiles: 'سِيَر من الكتاب',
  } satisfies Record<ShelfId, string>,
  descriptions: {
    bibleStories: 'من الخلق إلى المجيء الثاني، بلغة سهلة',
    bookIntroductions: 'خلفية السفر وكاتبه ورسالته',
    themes: 'أفكار كبرى نتتبّعها عبر الأسفار',
    profiles: 'حياة الآباء والأنبياء والملوك والرسل',
  } satisfies Record<ShelfId, string>,
  search: 'ابحث في العناوين',
  noResults: 'لا يوجد عنوان مطابق',
  noResultsHint: 'جرّب كلمة واحدة من العنوان، أو امسح البحث لتتصفح الفهرس.',
  formatItemCount: (shelfId: ShelfId, count: number): string => formatCount(count, ITEM_FORMS[shelfId]),
};
