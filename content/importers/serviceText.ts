import { cleanArabicText } from '@/lib/search/normalization';
import type { Block } from '@/lib/text/blocks';
import { formatDigits } from '@/lib/text/digits';

/** Each key is a fault in a source, and its value is the replacement. */
export type Corrections = Record<string, string>;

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

/** Replaces each fault in the JSON text of `source`. Throws for a fault that the source does not contain. */
export function applyCorrections<T>(source: T, corrections: Corrections): T {
  let json = JSON.stringify(source);
  for (const [fault, replacement] of Object.entries(corrections)) {
    if (!json.includes(fault)) throw new Error(`source must contain the corrected text "${fault}"`);
    json = json.replaceAll(fault, replacement);
  }
  return JSON.parse(json);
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
