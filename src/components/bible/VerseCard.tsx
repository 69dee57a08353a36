import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { PassageText } from './PassageText';

type VerseCardProps = { passage: Passage; caption?: string; maxLineCount?: number; actions?: ReactNode };

/** A passage on a journal page. */
export function VerseCard({ passage, caption, maxLineCount, actions }: VerseCardProps): ReactElement {
  return (
    <Card backgroundColor="journal" paddingBottom={actions ? 4 : 12}>
      {caption !== undefined && (
        <AppText variant="label" color="mutedText">
          {caption}
        </AppText>
      )}
      <XStack gap={8}>
        <YStack width={3} backgroundColor="journalRule" />
        <YStack flex={1}>
          <PassageText testID="verse-card-text" passage={passage} numberOfLines={maxLineCount} />
        </YStack>
      </XStack>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <AppText variant="strong" color="journalRule" style={{ flexShrink: 1 }}>
          {formatReference(passage)}
        </AppText>
        <XStack marginEnd={-10}>{actions}</XStack>
      </XStack>
    </Card>
  );
}
