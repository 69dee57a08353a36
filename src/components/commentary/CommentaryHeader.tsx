import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { VerseCard } from '@/components/bible/VerseCard';
import { AppText } from '@/components/ui/AppText';
import type { Passage } from '@/lib/bible/passage';
import type { CommentaryWork } from '@/lib/commentary/commentaryPack';

type CommentaryHeaderProps = { passage: Passage; work: CommentaryWork };

export function CommentaryHeader({ passage, work }: CommentaryHeaderProps): ReactElement {
  return (
    <YStack gap={12}>
      {passage.verse !== undefined && <VerseCard passage={passage} maxLineCount={6} />}
      <YStack paddingHorizontal={14} paddingVertical={8} borderRadius="medium" backgroundColor="selected">
        <AppText role="heading" variant="label">
          {work.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {work.notice}
        </AppText>
      </YStack>
    </YStack>
  );
}
