import { normalizeSearchText } from '../search/normalization';
import { containsTerm, type ParsedQuery } from '../search/query';
import type { Block } from '../text/blocks';
import { formatDigits } from '../text/digits';

/** Each stanza and the chorus are lines joined by line feeds. */
export type Hymn = { id: string; title: string; stanzas: string[]; chorus?: string; isChorusFirst?: boolean };

/** The chorus follows every stanza, as it is sung. */
export function createHymnBlocks({ stanzas, chorus, isChorusFirst }: Hymn): Block[] {
  const chorusBlocks: Block[] = chorus ? [{ type: 'chorus', text: chorus }] : [];
  const stanzaBlocks = stanzas.flatMap((stanza, index): Block[] => {
    const number = stanzas.length > 1 ? `${formatDigits(index + 1)}- ` : '';
    return [{ type: 'paragraph', content: [number + stanza] }, ...chorusBlocks];
  });
  return isChorusFirst || stanzas.length === 0 ? [...chorusBlocks, ...stanzaBlocks] : stanzaBlocks;
}

/** The lyrics with the chorus once, at its first position. */
export function formatLyrics({ stanzas, chorus, isChorusFirst }: Omit<Hymn, 'id'>): string {
  const parts = [...stanzas];
  if (chorus) parts.splice(isChorusFirst ? 0 : 1, 0, chorus);
  return parts.join('\n\n');
}

/** Returns the line that best matches `query`, or the opening line. */
export function findExcerpt(hymn: Hymn, query?: ParsedQuery): string {
  const lines = formatLyrics(hymn).split('\n');
  if (!query) return lines[0];

  const normalizedLines = lines.map((line) => ` ${normalizeSearchText(line)}`);
  const lineIndexes = [query.phrase, ...query.terms].map((term) =>
    normalizedLines.findIndex((line) => containsTerm(line, term)),
  );
  return lines[lineIndexes.find((index) => index >= 0) ?? 0];
}
