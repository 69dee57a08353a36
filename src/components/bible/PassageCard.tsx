import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MarkedHits } from '@/components/ui/MarkedHits';
import { ReadingText } from '@/components/ui/ReadingText';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { useVerseFormatter } from '@/hooks/bible/usePassageText';
import type { Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { ParsedQuery } from '@/lib/search/query';

type PassageCardProps = {
  passage: Passage;
  text: string;
  /** Its hits are marked in `text`. */
  query?: ParsedQuery;
  maxLineCount?: number;
  action?: ReactNode;
  children?: ReactNode;
};

/** A list item that shows a passage and opens it in the reader. */
export function PassageCard({
  passage,
  text,
  query,
  maxLineCount,
  action,
  children,
}: PassageCardProps): ReactElement {
  const openPassage = useOpenPassage();
  const displayedText = useVerseFormatter()(text);
  const reference = formatReference(passage);
  return (
    <Card marginBottom={10} padding={12}>
      <XStack>
        <Touchable label={`${reference}، ${text}`} onPress={() => openPassage(passage)} style={{ flex: 1 }}>
          <AppText variant="label" color="primary">
            {reference}
          </AppText>
          <ReadingText scale={0.9} numberOfLines={maxLineCount}>
            <MarkedHits text={displayedText} query={query} />
          </ReadingText>
        </Touchable>
        {action}
      </XStack>
      {children}
    </Card>
  );
}
