import { normalizeSearchText } from './normalization';
import { containsTerm, type ParsedQuery } from './query';

export type TextSegment = { text: string; isHit: boolean };

const WORD_CAPTURE = /([\p{L}\p{N}\p{M}]+)/u;

/** Marks whole words, because Android breaks the joining of a word that is styled in part. */
export function splitTextByHits(text: string, query: ParsedQuery): TextSegment[] {
  const spellings = query.terms.flat();
  const twoWordSpellings = spellings.filter((spelling) => spelling.trim().includes(' '));
  const segments: TextSegment[] = [];
  let previousWord = '';

  for (const part of text.split(WORD_CAPTURE).filter(Boolean)) {
    const word = normalizeSearchText(part);
    const isHit =
      containsTerm(` ${word}`, spellings) || containsTerm(` ${previousWord} ${word}`, twoWordSpellings);
    const lastSegment = segments.at(-1);
    if (lastSegment && !lastSegment.isHit && !isHit) lastSegment.text += part;
    else segments.push({ text: part, isHit });
    previousWord = word || previousWord;
  }
  return segments;
}
