import { normalizeSearchText } from '../search/normalization';
import { formatLyrics, type Hymn } from './hymn';

/** Patterns over normalized text that has a space at both ends. */
const CATEGORY_KEYWORDS = {
  praise: /سبح|تسبيح|هللويا|هلليلويا/g,
  stMary: /عذرا|عدرا|يا ?مريم|ام النور|والده الاله/g,
  saints: /قديسه? |شفيع|شهيد|شهدا|انبا |البابا|مار ?(جرجس|مينا|مرقس)|ابو سيفين/g,
  nativity: /ميلاد|م[ذز]ود|بيت لحم|مجوس|كريسماس/g,
  cross: /صليب|جلجث|مصلوب|مسامير/g,
  resurrection: /قيام[هت]| و?قام(?= )|القبر الفارغ/g,
  holySpirit: /روح القدس|روحك القدوس|روح الله|المعزي/g,
  repentance: /توب[هت]|[ ا]توب |تا[ئي]ب|ارحمني|اغفر ?لي|سامحني/g,
  thanksgiving: /شكر|حمد/g,
  comfort: /تعزي|عزائي|لا تخف|تخاف|اطمن|مطمن|اطمئن/g,
  church: /كنيس[هت]|تناول|قداس /g,
  heaven: /ابديه|فردوس|ملكوت|اورشليم|وطني/g,
};

export type HymnCategory = keyof typeof CATEGORY_KEYWORDS;

export const HYMN_CATEGORIES = Object.keys(CATEGORY_KEYWORDS) as HymnCategory[];

/** One mention in the lyrics does not make a hymn's subject. */
const MIN_LYRICS_MATCH_COUNT = 3;

export function listHymnCategories(hymn: Hymn): HymnCategory[] {
  const title = ` ${normalizeSearchText(hymn.title)} `;
  const lyrics = ` ${normalizeSearchText(formatLyrics(hymn))} `;
  return HYMN_CATEGORIES.filter((category) => {
    const pattern = CATEGORY_KEYWORDS[category];
    return title.match(pattern) || (lyrics.match(pattern) ?? []).length >= MIN_LYRICS_MATCH_COUNT;
  });
}
