import { getBookName } from '@/lib/bible/books';
import { formatPassageId, type Passage } from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import { removeDiacritics } from '@/lib/search/normalization';
import type { Block, Inline } from '@/lib/text/blocks';
import { convertToAsciiDigits } from '@/lib/text/digits';
import { formatArticleText } from '../aquifer/typography';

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

/** Captures `chapter:verse` with an optional range end. */
const LOCATION_CAPTURE = /(\d+ ?: ?\d+(?:[–-]\d+(?:: ?\d+)?)?)/;

/** A name never spans a parenthesis, and in prose «في» is the preposition, not Philippians. */
const NOT_BOOK_NAME_PATTERN = /\(|^في ?$/;

/** «أخبار الأيام الأول» has the most. */
const MAX_BOOK_NAME_WORD_COUNT = 3;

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

  const parts = convertToAsciiDigits(description).split(LOCATION_CAPTURE);
  const content: Inline[] = [];
  let previousBook: number | undefined;
  for (let index = 0; index < parts.length; index += 2) {
    const [text, location = ''] = parts.slice(index, index + 2);
    const citation = location ? findCitation(text, location, previousBook) : undefined;
    if (!citation) {
      content.push(formatArticleText(text + location));
      continue;
    }
    const { leadingText, passage } = citation;
    content.push(formatArticleText(leadingText), {
      text: formatReference(passage),
      passageId: formatPassageId(passage),
    });
    previousBook = passage.book;
  }
  return [{ type: 'paragraph', content: content.filter(Boolean) }];
}

type Citation = { leadingText: string; passage: Passage };

/** Finds the longest book name that ends `text`. After a bare separator, the previous book continues. */
function findCitation(text: string, location: string, previousBook?: number): Citation | undefined {
  if (previousBook && /^[\s؛،,;و]+$/.test(text)) {
    const passage = parseReference(`${getBookName(previousBook)} ${location}`);
    return passage ? { leadingText: text, passage } : undefined;
  }

  const words = [...text.matchAll(/[\p{L}\p{M}\d]+/gu)].slice(-MAX_BOOK_NAME_WORD_COUNT);
  const startIndexes = words.map(({ 0: word, index }) => (word.startsWith('و') ? index + 1 : index));
  for (const startIndex of startIndexes) {
    const bookName = text.slice(startIndex);
    const passage = NOT_BOOK_NAME_PATTERN.test(bookName) ? null : parseReference(bookName + location);
    if (passage) return { leadingText: text.slice(0, startIndex), passage };
  }
  return undefined;
}
