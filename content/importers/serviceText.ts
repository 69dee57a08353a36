import { cleanArabicText } from '@/lib/search/normalization';
import type { Block } from '@/lib/text/blocks';
import { formatDigits } from '@/lib/text/digits';

/** Gives the service books one typography: Arabic-Indic digits, and a space after punctuation but none before. */
export function cleanServiceText(text: string): string {
  const textWithDashes = text.replace(/(?<=[\d ])ـ(?=[\d ])/g, '-');
  const cleanText = cleanArabicText(textWithDashes)
    .replaceAll('ک', 'ك')
    .replaceAll(',', '،')
    .replace(/\.(?: ?\.)+/g, '…')
    .replace(/\s+/g, ' ')
    .replace(/(?<=^| )و (?=\p{L})/gu, 'و')
    .replace(/" ?([^"]*?) ?"/g, '«$1»')
    .replace(/(?<=\d) ?[-–] ?(?=\d)/g, '-')
    .replace(/ (?=[.،:؛؟!…)])|(?<=\() /g, '')
    .replace(/(?<=[.،:؛؟!…)])(?=[\p{L}\d(«])|(?<=\p{L})(?=\d)/gu, ' ');
  return formatDigits(cleanText.trim());
}

export function createHeading(text: string): Block {
  return { type: 'heading', text: cleanServiceText(text) };
}

export function createSubheading(text: string): Block {
  return { type: 'heading', text: cleanServiceText(text), isSubheading: true };
}

export function createRubric(text: string): Block {
  return { type: 'rubric', text: cleanServiceText(text) };
}

export function createParagraph(text: string, transliteration?: string | null): Block {
  return {
    type: 'paragraph',
    content: [cleanServiceText(text)],
    transliteration: transliteration ? cleanServiceText(transliteration) : undefined,
  };
}
