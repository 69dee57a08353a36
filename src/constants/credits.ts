import sources from '../../content/sources.json';

type Credit = { title: string; credit: string; licence: string | null };

export const CREDITS: Credit[] = [
  ...Object.values(sources),
  {
    title: 'شواهد قراءات البصخة وصوم يونان',
    credit:
      'Coptic lectionary data from Light and Logos (andraws.net), and the Coptic Diocese of the Midlands',
    licence: 'CC BY 4.0',
  },
  { title: 'سواحل الخرائط وأنهارها', credit: 'Natural Earth', licence: 'ملكية عامة' },
  {
    title: 'الخطوط',
    credit: 'Noto, Amiri, Scheherazade New, Lateef, Markazi Text, Cairo, IBM Plex, Aref Ruqaa',
    licence: 'SIL Open Font License 1.1',
  },
  { title: 'الرموز', credit: 'Lucide', licence: 'ISC' },
];
