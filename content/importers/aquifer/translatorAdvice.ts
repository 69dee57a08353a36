import { normalizeSearchText } from '@/lib/search/normalization';
import { getParagraphText, type SourceParagraph } from './html';

/** Translation suggestions, Strong's numbers, and examples that cite frames of a picture book. */
const TRANSLATOR_HEADING_PATTERN = /^(اقتراح|بيانات الكلم|امثله من قصص)/;

/** "Definition" and "Facts" open every article, so they tell a reader nothing. */
const OPENING_HEADING_PATTERN = /^(التعريف|تعريف|حقائق|الوصف)$/;

const ADVICE_PATTERN = /ترجم|اللغات|لغات اخري|اللغه (المستهدفه|الهدف|المحليه)|لغه المشروع|لغتك|سترونج/;

/** Keeps what Translation Words says to a reader and drops what it says to a translator. */
export function removeTranslatorAdvice(paragraphs: SourceParagraph[]): SourceParagraph[] {
  let isInTranslatorSection = false;
  return paragraphs.filter((paragraph) => {
    const text = normalizeSearchText(getParagraphText(paragraph));
    if (paragraph.headingLevel === null) return !isInTranslatorSection && !ADVICE_PATTERN.test(text);

    isInTranslatorSection = TRANSLATOR_HEADING_PATTERN.test(text);
    return !isInTranslatorSection && !OPENING_HEADING_PATTERN.test(text);
  });
}
