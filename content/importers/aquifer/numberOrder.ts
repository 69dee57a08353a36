import { convertToAsciiDigits } from '@/lib/text/digits';
import type { TextRun } from './html';
import { formatArticleText } from './typography';

/** Matches `a:b` and an optional last verse, in text from `formatArticleText`. `a:00` is a time of day. */
const NUMBER_PAIR_PATTERN = /(\p{N}+)\u200F:(?!٠٠)(\p{N}+)(?:[–-](\p{N}+)(?![\p{N}\u200F]))?/gu;

/** Some translators write `verse:chapter`. A paragraph's links show its order, because their targets are exact. */
export function isVerseWrittenFirst(runs: TextRun[]): boolean {
  let voteBalance = 0;
  for (const { text, passages } of runs.filter((run) => run.passages.length > 0)) {
    const [pair] = formatArticleText(text).matchAll(NUMBER_PAIR_PATTERN);
    if (!pair) continue;
    const [first, second] = [pair[1], pair[2]].map(parseNumber);
    const { chapter, verse } = passages[0];
    if (first === verse && second === chapter) voteBalance++;
    if (first === chapter && second === verse) voteBalance--;
  }
  return voteBalance > 0;
}

/** Leaves a pair whose range would descend, because a few paragraphs mix both orders. */
export function swapNumberPairs(formattedText: string): string {
  return formattedText.replace(
    NUMBER_PAIR_PATTERN,
    (pair, verse: string, chapter: string, lastVerse?: string) => {
      if (!lastVerse) return `${chapter}\u200F:${verse}`;
      return parseNumber(lastVerse) > parseNumber(verse) ? `${chapter}\u200F:${verse}–${lastVerse}` : pair;
    },
  );
}

function parseNumber(digits: string): number {
  return Number(convertToAsciiDigits(digits));
}
