import { normalizeSearchText } from './normalization';
import { containsTerm, type ParsedQuery } from './query';

export type TextSegment = { text: string; isHit: boolean };

const WORD_CAPTURE = /([\p{L}\p{N}\p{M}]+)/u;

/** Marks whole words, because Android breaks the joining of a word that is styled in part. */
export function splitTextByHits(text: string, query: ParsedQuery): TextSegment[] {
  const hitWords = query.terms.flat().map((spelling) => spelling.slice(spelling.lastIndexOf(' ') + 1));
  const segments: TextSegment[] = [];

  for (const part of text.split(WORD_CAPTURE).filter(Boolean)) {
    const isHit = containsTerm(normalizeSearchText(part), hitWords);
    const lastSegment = segments.at(-1);
    if (lastSegment && !lastSegment.isHit && !isHit) lastSegment.text += part;
    else segments.push({ text: part, isHit });
  }
  return segments;
}
