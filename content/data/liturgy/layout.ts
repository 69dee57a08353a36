import type { ReadingSlot, ServiceId } from '@/lib/liturgy/liturgyPack';

/** Replaces a title that names another litany, or one fraction where any may be chosen. By section id. */
export const SECTION_TITLES: Record<string, string> = {
  'litany-place': 'أوشية القسوس والرحمة',
  'litany-mercy': 'أوشية الموضع',
  fraction: 'صلاة القسمة',
  'fraction-son': 'صلاة القسمة',
  'fraction-prayer': 'صلاة القسمة',
};

/** The fraction that each liturgy contains, by the id of its section. */
export const OWN_FRACTION_TITLES: Record<string, string> = {
  fraction: 'قسمة القداس الباسيلي',
  'fraction-son': 'قسمة القداس الغريغوري',
  'fraction-prayer': 'قسمة القداس الكيرلسي',
};

/**
 * The source copies the first half of St Basil into the other liturgies, and appends their own prayers of the
 * veil and of reconciliation after the kiss of peace. Each entry returns one to its position.
 */
export const SECTION_MOVES: { serviceId: ServiceId; sectionId: string; beforeSectionId: string }[] = [
  { serviceId: 'gregory', sectionId: 'veil-prayer', beforeSectionId: 'litany-peace-before' },
  { serviceId: 'gregory', sectionId: 'reconciliation-son', beforeSectionId: 'aspasmos' },
  { serviceId: 'cyril', sectionId: 'veil-prayer', beforeSectionId: 'litany-peace-1' },
  { serviceId: 'cyril', sectionId: 'reconciliation', beforeSectionId: 'aspasmos' },
];

/** St Basil's prayer of reconciliation, which the source repeats in St Gregory before that liturgy's own. */
export const OMITTED_SECTION_IDS = ['reconciliation-shared'];

/** The lectionary's reading for each `reading_key`. */
export const READINGS: Record<string, Omit<ReadingSlot, 'type'>> = {
  vespers_psalm: { service: 'vespers', kind: 'psalm' },
  vespers_gospel: { service: 'vespers', kind: 'gospel' },
  matins_psalm: { service: 'matins', kind: 'psalm' },
  matins_gospel: { service: 'matins', kind: 'gospel' },
  pauline: { service: 'liturgy', kind: 'pauline' },
  catholic: { service: 'liturgy', kind: 'catholic' },
  praxis: { service: 'liturgy', kind: 'acts' },
  psalm: { service: 'liturgy', kind: 'psalm' },
  gospel: { service: 'liturgy', kind: 'gospel' },
};

/**
 * The source marks where these readings are chanted in Coptic. The Arabic text is read after the prayer or
 * introduction that follows the rubric with these words. By `reading_key`.
 */
export const ARABIC_READING_RUBRICS: Record<string, string> = {
  vespers_gospel: 'يفسر الشماس الإنجيل عربيًا',
  matins_gospel: 'يفسر الشماس الإنجيل عربيًا',
  pauline: 'يقرأ البولس عربياً',
  catholic: 'يفسر الكاثوليكون عربياً',
  praxis: 'يفسر الاپركسيس عربياً',
};

export const LITANY_TITLES: Record<string, string> = {
  waters: 'أوشية المياه',
  crops: 'أوشية الزروع',
  fruits: 'أوشية الأهوية والثمار',
  combined: 'الأواشي الثلاث معًا',
};
