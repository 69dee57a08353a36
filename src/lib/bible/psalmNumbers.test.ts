import { convertSeptuagintPsalm, getSeptuagintNumbers } from './psalmNumbers';

it.each([
  [8, [8]],
  [10, [9]],
  [11, [10]],
  [51, [50]],
  [115, [113]],
  [116, [114, 115]],
  [146, [145]],
  [147, [146, 147]],
  [151, [151]],
])('maps Hebrew psalm %i to Septuagint %j', (hebrewNumber, expected) => {
  expect(getSeptuagintNumbers(hebrewNumber)).toEqual(expected);
});

it('maps Septuagint psalm 115 to the second half of Hebrew psalm 116', () => {
  expect(convertSeptuagintPsalm(115)).toEqual({ book: 19, chapter: 116, verse: 10, endVerse: 19 });
});
