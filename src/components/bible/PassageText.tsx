import type { ComponentProps, ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { ReadingText } from '@/components/ui/ReadingText';
import { usePassageText } from '@/hooks/bible/usePassageText';
import type { Passage } from '@/lib/bible/passage';

type PassageTextProps = ComponentProps<typeof ReadingText> & { passage: Passage };

/** A passage as one paragraph, without verse numbers. */
export function PassageText({ passage, ...textProps }: PassageTextProps): ReactElement {
  const query = usePassageText(passage);
  return <QueryState query={query}>{(text) => <ReadingText {...textProps}>{text}</ReadingText>}</QueryState>;
}
