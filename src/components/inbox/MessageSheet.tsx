import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { ElapsedTime } from '@/components/network/ElapsedTime';
import { ActionButton, ActionRow } from '@/components/ui/ActionButton';
import { ReadingText } from '@/components/ui/ReadingText';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { inboxStrings } from '@/constants/strings/inbox';
import { useMessageState } from '@/hooks/inbox/useMessageState';
import { useSharing } from '@/hooks/useSharing';
import type { Message } from '@/lib/network/messages';

export function MessageSheet({ message, onClose }: { message: Message; onClose(): void }): ReactElement {
  const { isSaved, toggleSaved } = useMessageState(message);
  const { copyText, shareText } = useSharing();
  const text = `${message.title}\n${message.body}`;

  return (
    <Sheet title={message.title} onClose={onClose}>
      <ElapsedTime since={message.sentAt} />
      <ReadingText scale={0.9}>{message.body}</ReadingText>
      <ActionRow>
        <ActionButton
          icon={Bookmark}
          isActive={isSaved}
          label={isSaved ? inboxStrings.unsave : inboxStrings.save}
          onPress={toggleSaved}
        />
        <ActionButton icon={Copy} label={commonStrings.copy} onPress={() => copyText(text)} />
        <ActionButton icon={Share2} label={commonStrings.share} onPress={() => shareText(text)} />
      </ActionRow>
    </Sheet>
  );
}
