import { PSALMS_BOOK } from './books';
import type { Passage } from './passage';

/** The Septuagint psalms that join or split Hebrew ones, as Hebrew chapters and verses. */
const IRREGULAR_PSALMS: Record<number, Omit<Passage, 'book'>> = {
  9: { chapter: 9, endChapter: 10 },
  113: { chapter: 114, endChapter: 115 },
  114: { chapter: 116, verse: 1, endVerse: 9 },
  115: { chapter: 116, verse: 10, endVerse: 19 },
  146: { chapter: 147, verse: 1, endVerse: 11 },
  147: { chapter: 147, verse: 12, endVerse: 20 },
};

/** Converts a psalm number of the Agpeya to its passage in the Bible, which uses Hebrew numbers. */
export function convertSeptuagintPsalm(septuagintNumber: number): Passage {
  const isShifted = septuagintNumber >= 10 && septuagintNumber <= 145;
  const chapter = isShifted ? septuagintNumber + 1 : septuagintNumber;
  return { book: PSALMS_BOOK, ...(IRREGULAR_PSALMS[septuagintNumber] ?? { chapter }) };
}

/** Returns two numbers for Psalms 116 and 147, which the Septuagint splits. */
export function getSeptuagintNumbers(hebrewNumber: number): number[] {
  return [hebrewNumber - 2, hebrewNumber - 1, hebrewNumber].filter((septuagintNumber) => {
    const { chapter, endChapter } = convertSeptuagintPsalm(septuagintNumber);
    return chapter === hebrewNumber || endChapter === hebrewNumber;
  });
}
