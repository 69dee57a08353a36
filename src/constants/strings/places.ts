import type { PlaceKind } from '@/lib/places/place';

const kinds: Record<PlaceKind, string> = {
  settlement: 'مدن وقرى',
  region: 'بلاد وأقاليم',
  mountain: 'جبال',
  water: 'أنهار ومياه',
  valley: 'أودية',
  island: 'جزر',
  site: 'مواضع أخرى',
};

export const placeStrings = {
  title: 'خرائط الكتاب',
  sectionTitle: 'الأماكن',
  search: 'ابحث باسم مكان',
  kinds,
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  recenter: 'العودة إلى المكان',
  expandMap: 'توسيع الخريطة',
  collapseMap: 'إظهار الوصف والآيات',
  imageFailed: 'تعذّر عرض صورة الخريطة',
  accuracyNote: 'المواقع والتضاريس تقريبية، وبعض المواقع محل خلاف بين الدارسين.',
  formatMapLabel: (placeName: string): string => `خريطة ${placeName} وما حولها`,
};
