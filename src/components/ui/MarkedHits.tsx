import type { ReactNode } from 'react';
import { splitTextByHits } from '@/lib/search/hits';
import type { ParsedQuery } from '@/lib/search/query';
import { TextSpan } from './TextSpan';

type MarkedHitsProps = { text: string; query?: ParsedQuery };

/** Renders inside a text component. */
export function MarkedHits({ text, query }: MarkedHitsProps): ReactNode {
  if (!query) return text;
  return splitTextByHits(text, query).map((segment, index) =>
    segment.isHit ? (
      <TextSpan key={index} testID="search-hit" backgroundColor="yellowHighlight">
        {segment.text}
      </TextSpan>
    ) : (
      segment.text
    ),
  );
}
