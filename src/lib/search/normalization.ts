import { convertToAsciiDigits } from '../text/digits';

/** Character class of the Arabic vowel marks, the dagger alef (U+0670) included. */
export const DIACRITIC_CLASS = '[\\u064B-\\u065F\\u0670]';

const DIACRITICS = new RegExp(DIACRITIC_CLASS, 'g');
const TATWEEL_AND_FORMAT_CHARACTERS = /[\u0640\p{Cf}]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Presentation forms of isolated vowel marks, which NFKC would expand to a space and a mark. */
const ISOLATED_MARK_FORMS = /[\uFC5E-\uFC63\uFE70-\uFE7F]/g;

/** Each base letter with its variants, those of Persian and Urdu keyboards included. */
export const LETTER_VARIANTS: Record<string, string> = {
  ا: 'أإآٱ',
  ه: 'ةۃہھەۀ',
  ي: 'ىیے',
  ك: 'کڪ',
};

const LETTER_REPLACEMENTS = Object.entries(LETTER_VARIANTS).map(([baseLetter, variants]) => ({
  baseLetter,
  pattern: new RegExp(`[${variants}]`, 'g'),
}));

/** Converts presentation forms and digits, and removes tatweel and direction marks. Keeps diacritics. */
export function cleanArabicText(text: string): string {
  const composedText = text
    .replace(ISOLATED_MARK_FORMS, (form) => form.normalize('NFKC').trim())
    .normalize('NFKC');
  return convertToAsciiDigits(composedText.replace(TATWEEL_AND_FORMAT_CHARACTERS, ''));
}

export function removeDiacritics(text: string): string {
  return text.replace(DIACRITICS, '').replaceAll('ٱ', 'ا');
}

/** Produces the form in which both queries and indexed text are compared: base letters and single spaces. */
export function normalizeSearchText(text: string): string {
  let normalizedText = removeDiacritics(cleanArabicText(text)).toLowerCase();
  for (const { pattern, baseLetter } of LETTER_REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, baseLetter);
  }
  return normalizedText.replace(SEPARATORS, ' ').trim();
}
