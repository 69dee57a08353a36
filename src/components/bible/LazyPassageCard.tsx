import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { PassageCard } from './PassageCard';
import { QueryState } from '@/components/ui/QueryState';
import { usePassageText } from '@/hooks/bible/usePassageText';
import type { Passage } from '@/lib/bible/passage';

const MAX_LINE_COUNT = 6;

/** A typical card's height. A shorter placeholder would make the list mount, and read, far more passages. */
const PLACEHOLDER_HEIGHT = 160;

/** Reads its own text, so a list reads only the passages that are scrolled into view. */
export function LazyPassageCard({ passage }: { passage: Passage }): ReactElement {
  const query = usePassageText(passage);
  return (
    <YStack minHeight={query.isPending ? PLACEHOLDER_HEIGHT : 0}>
      <QueryState query={query}>
        {(text) => <PassageCard passage={passage} text={text} maxLineCount={MAX_LINE_COUNT} />}
      </QueryState>
    </YStack>
  );
}
