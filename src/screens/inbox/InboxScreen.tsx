import { YStack } from '@tamagui/stacks';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { MessageCard } from '@/components/inbox/MessageCard';
import { MessageSheet } from '@/components/inbox/MessageSheet';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { MessageState } from '@/components/ui/MessageState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualList } from '@/components/ui/VirtualList';
import { inboxStrings } from '@/constants/strings/inbox';
import { useInbox } from '@/hooks/inbox/useInbox';
import type { Message } from '@/lib/network/messages';
import { markMessageRead, useSavedMessages } from '@/store/network/messages';
import { useUid } from '@/store/network/session';

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const savedMessages = useSavedMessages(useUid());
  const [filter, setFilter] = useState<keyof typeof inboxStrings.filters>('all');
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);

  function openMessage(message: Message): void {
    markMessageRead(message.id);
    setSelectedMessage(message);
  }

  function renderMessage(message: Message): ReactElement {
    return <MessageCard message={message} onOpen={() => openMessage(message)} />;
  }

  return (
    <Screen title={inboxStrings.title}>
      <ListControls>
        <SegmentedControl labels={inboxStrings.filters} value={filter} onChange={setFilter} />
      </ListControls>
      {filter === 'all' ? (
        <LiveList
          query={inbox}
          renderItem={renderMessage}
          emptyState={<MessageState icon={Mail} {...inboxStrings.empty} />}
        />
      ) : (
        <VirtualList
          data={savedMessages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <YStack paddingVertical={6}>{renderMessage(item)}</YStack>}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<MessageState icon={Bookmark} {...inboxStrings.emptySaved} />}
        />
      )}
      {selectedMessage && <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />}
    </Screen>
  );
}
