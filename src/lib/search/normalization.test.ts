import fc from 'fast-check';
import { normalizeSearchText, removeDiacritics } from './normalization';

it.each([
  ['teh marbuta', 'محبة'],
  ['diacritics', 'مَحَبَّة'],
  ['tatweel', 'محـــبة'],
  ['spaces and direction marks', ' \u200Fمحبة\u200F '],
  ['presentation forms from a PDF', '\uFEE3\uFEA4\uFE92\uFE94'],
  ['an isolated mark from a PDF', '\uFEE3\uFE76\uFEA4\uFE92\uFC60\uFE94'],
  ['the Urdu teh marbuta', 'محبۃ'],
])('normalizes %s', (_description, text) => {
  expect(normalizeSearchText(text)).toBe('محبه');
});

it('normalizes every alef variant', () => {
  expect(normalizeSearchText('أ إ آ ٱ')).toBe('ا ا ا ا');
});

it('normalizes the Persian yeh and keheh', () => {
  expect(normalizeSearchText('کنیسة')).toBe('كنيسه');
});

it('replaces punctuation with one space', () => {
  expect(normalizeSearchText('قال: «نعم»، ١٢')).toBe('قال نعم 12');
});

it('is idempotent', () => {
  const arabicText = fc.string({ unit: fc.integer({ min: 0x600, max: 0x6ff }).map(String.fromCharCode) });

  fc.assert(
    fc.property(arabicText, (text) => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
    { seed: 1 },
  );
});

it('keeps hamza and teh marbuta when it only removes diacritics', () => {
  expect(removeDiacritics('ٱلْأُمَّةُ')).toBe('الأمة');
});
