import { YStack } from '@tamagui/stacks';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { type PageLink, PageLinks } from '@/components/ui/PageLinks';
import { commentaryStrings } from '@/constants/strings/commentary';
import type { Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { getAdjacentPassages } from '@/lib/commentary/adjacentPassages';

type CommentaryFooterProps = { passage: Passage; hasNotes: boolean; onSelect(passage: Passage): void };

export function CommentaryFooter({ passage, hasNotes, onSelect }: CommentaryFooterProps): ReactElement {
  const { previous, next } = getAdjacentPassages(passage);

  function createLink(target: Passage): PageLink {
    return { title: formatReference(target), onPress: () => onSelect(target) };
  }

  return (
    <YStack paddingTop={12} gap={12}>
      {!hasNotes && (
        <MessageState
          icon={BookOpenText}
          title={commentaryStrings.noNotes}
          hint={commentaryStrings.noNotesHint}
        />
      )}
      {passage.verse !== undefined && (
        <Button
          variant="secondary"
          icon={BookOpenText}
          label={commentaryStrings.readChapter}
          onPress={() => onSelect({ book: passage.book, chapter: passage.chapter })}
        />
      )}
      <PageLinks previous={previous && createLink(previous)} next={next && createLink(next)} />
    </YStack>
  );
}
