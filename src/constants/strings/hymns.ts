import { formatCount } from '@/lib/text/plural';

export const hymnStrings = {
  title: 'الترانيم',
  search: 'ابحث بالعنوان أو بالكلمات',
  favorites: 'المفضلة',
  addFavorite: 'إضافة إلى المفضلة',
  removeFavorite: 'إزالة من المفضلة',
  noFavorites: 'لا ترانيم في المفضلة بعد',
  noFavoritesHint: 'اضغط النجمة بجوار ترنيمة لتجدها هنا.',
  noResults: 'لا توجد ترانيم مطابقة',
  noResultsHint: 'جرّب كلمتين من القرار، أو ابحث في الكل.',
  categories: {
    praise: 'التسبيح',
    stMary: 'العذراء',
    saints: 'القديسون',
    nativity: 'الميلاد',
    cross: 'الصليب',
    resurrection: 'القيامة',
    holySpirit: 'الروح القدس',
    repentance: 'التوبة',
    thanksgiving: 'الشكر',
    comfort: 'التعزية',
    church: 'الكنيسة',
    heaven: 'الأبدية',
  },
  formatHymnCount: (count: number): string =>
    formatCount(count, { one: 'ترنيمة واحدة', two: 'ترنيمتان', few: 'ترانيم', many: 'ترنيمة' }),
};
