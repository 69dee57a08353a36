import { removeDiacritics } from '@/lib/search/normalization';
import type { Block } from '@/lib/text/blocks';
import { formatArticleText } from '../aquifer/typography';
import { linkCitations } from '../citations';

const WORDING_CORRECTIONS: [RegExp, string][] = [
  // As the name of a territory, «إسرائيل» reads as the modern state.
  [/(شمالي?|جنوب|شرقي?|الشرقي من|جبلية في) إسرائيل/g, '$1 أرض كنعان'],
  [/(الشمالية|الشرقية?|الغربية) لإسرائيل/g, '$1 لأرض كنعان'],
  [/اليهود إلى إسرائيل/g, 'اليهود إلى يهوذا'],
  [/الإسرائيليون/g, 'بنو إسرائيل'],
  // To a Copt, «البطريرك» is the Pope, not one of the fathers of Genesis.
  [/ البطريرك(?=[ ،.])/g, ''],
  [/للبطريرك /g, 'ل'],
];

/** The source vocalises only some descriptions, so all lose their diacritics. */
export function correctDescription(description: string): string {
  return WORDING_CORRECTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    removeDiacritics(description),
  );
}

/** Returns one paragraph in which each written reference is a link, or nothing for an empty text. */
export function convertDescriptionToBlocks(description: string): Block[] {
  if (!description) return [];

  return [{ type: 'paragraph', content: linkCitations([formatArticleText(description)]) }];
}
