import { cleanArabicText, DIACRITIC_CLASS, LETTER_VARIANTS, normalizeSearchText } from './normalization';

const VOCALIZED_LETTER = /([\p{L}\p{N}])(\p{M}*)/gu;
const VOCALIZED_WORD = /[\p{L}\p{N}\p{M}]+/gu;
const DIACRITIC = new RegExp(DIACRITIC_CLASS);

/**
 * Returns one pattern for each query word that has diacritics. Each typed mark must be on its letter,
 * in any order. A letter typed without marks matches any vocalization.
 */
export function buildDiacriticPatterns(query: string): RegExp[] {
  const words = cleanArabicText(query).match(VOCALIZED_WORD) ?? [];
  return words.filter((word) => DIACRITIC.test(word)).map(buildWordPattern);
}

function buildWordPattern(word: string): RegExp {
  const letterPatterns = [...word.matchAll(VOCALIZED_LETTER)].map(([, letter, marks]) => {
    const baseLetter = normalizeSearchText(letter);
    const markLookaheads = [...marks].map((mark) => `(?=${DIACRITIC_CLASS}*${mark})`);
    return `[${baseLetter}${LETTER_VARIANTS[baseLetter] ?? ''}]${markLookaheads.join('')}${DIACRITIC_CLASS}*`;
  });
  return new RegExp(letterPatterns.join(''));
}
