import type { DefinitionSource, GlossaryId } from '@/lib/dictionary/dictionaryPack';
import { formatCount } from '@/lib/text/plural';

export const dictionaryStrings = {
  title: 'القاموس',
  search: 'ابحث عن كلمة',
  glossaries: { churchTerms: 'مصطلحات كنسية', vanDyckWords: 'كلمات صعبة' } satisfies Record<
    GlossaryId,
    string
  >,
  sources: {
    churchTerms: 'في الكنيسة القبطية',
    vanDyckWords: 'في ترجمة فان دايك',
    bibleDictionary: 'قاموس تيندل',
    keyTerms: 'قاموس ببليكا',
    translationWords: 'مصطلحات كتابية',
    acai: 'تعريف موجز',
  } satisfies Record<DefinitionSource, string>,
  glossaryNotice: 'كتب هذا الشرح نموذج ذكاء اصطناعي، ولم يراجعه الآباء الكهنة بعد.',
  sourcesNotice: 'القواميس الكتابية هنا من مصادر غير قبطية، وقد اختصرناها.',
  related: 'انظر أيضًا',
  searchBible: 'ابحث عنها في الكتاب المقدس',
  searchAll: 'ابحث في القاموس كله',
  noResults: 'لا توجد كلمة مطابقة',
  noResultsHint: 'اكتب الحروف الأولى من الكلمة، دون واو العطف أو حروف الجر.',
  formatWordCount: (count: number): string =>
    formatCount(count, { one: 'كلمة واحدة', two: 'كلمتان', few: 'كلمات', many: 'كلمة' }),
};
