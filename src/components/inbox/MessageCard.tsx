import { XStack } from '@tamagui/stacks';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { ElapsedTime } from '@/components/network/ElapsedTime';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { inboxStrings } from '@/constants/strings/inbox';
import { useMessageState } from '@/hooks/inbox/useMessageState';
import type { Message } from '@/lib/network/messages';

export function MessageCard({ message, onOpen }: { message: Message; onOpen(): void }): ReactElement {
  const { isUnread, isSaved, toggleSaved } = useMessageState(message);
  return (
    <Card flexDirection="row" paddingEnd={4} gap={0} borderColor={isUnread ? 'selectedBorder' : 'border'}>
      <Touchable
        label={isUnread ? `${message.title}، ${inboxStrings.unread}` : message.title}
        onPress={onOpen}
        style={{ flex: 1, gap: 4 }}
      >
        <AppText variant="strong">{message.title}</AppText>
        <AppText color="secondaryText" numberOfLines={2}>
          {message.body}
        </AppText>
        <XStack flexWrap="wrap" gap={8} alignItems="center">
          {isUnread && <Badge tone="primary" label={inboxStrings.unread} />}
          <ElapsedTime since={message.sentAt} />
        </XStack>
      </Touchable>
      <IconButton
        icon={Bookmark}
        color="primary"
        isFilled={isSaved}
        label={isSaved ? inboxStrings.unsave : inboxStrings.save}
        onPress={toggleSaved}
      />
    </Card>
  );
}
