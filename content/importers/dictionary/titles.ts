import { removeDiacritics } from '@/lib/search/normalization';

/** The source copies English index order, as in «سوف، بحر» for "Suph, Sea of". These words open the real title. */
const LEADING_WORDS_PATTERN =
  /^(سفر|كتاب|رسالة|الرسالة .*|إنجيل|رؤيا|حكمة|جبل|وادي|بحر|بحيرة|برية|برك|مياه|نبع|باب|دار|سبط|عمود|عيد|مدينة|مملكة|ملكة|مدرسة|شريعة|ملحمة|مخطوطة)$/;

const ARTICLE_GAP_PATTERN = /الـ(?= |$)|(?<=^| )ال$/;

export function formatEntryTitle(sourceTitle: string): string {
  const title = sourceTitle.replace(/ ?، ?/g, '، ').replace(/[ ،]+$/, '');
  const [name, ending, ...otherParts] = removeDiacritics(title).split('، ');
  if (ending === undefined || otherParts.length > 0) return title;

  // «أيدي، وضع الـ» is «وضع الأيدي».
  if (ARTICLE_GAP_PATTERN.test(ending))
    return ending.replace(ARTICLE_GAP_PATTERN, `ال${name.replace(/^ال/, '')}`);
  return LEADING_WORDS_PATTERN.test(ending) ? `${ending} ${name}` : title;
}
