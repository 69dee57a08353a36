import { commonStrings } from '@/constants/strings/common';
import { inboxStrings } from '@/constants/strings/inbox';
import type { Message } from '@/lib/network/messages';
import { readMessageIdsStore, savedMessagesStore } from '@/store/network/messages';
import { useStoredEntry, useStoredValue } from '@/store/persistence';
import { showToast } from '@/store/toast';

type MessageState = { isUnread: boolean; isSaved: boolean; toggleSaved(): void };

export function useMessageState(message: Message): MessageState {
  const isUnread = !useStoredValue(readMessageIdsStore).includes(message.id);
  const isSaved = useStoredEntry(savedMessagesStore, message.id) !== undefined;

  function saveMessage(): void {
    savedMessagesStore.setEntry(message.id, message);
  }

  function unsaveMessage(): void {
    savedMessagesStore.removeEntry(message.id);
    showToast(inboxStrings.unsaved, { label: commonStrings.undo, onPress: saveMessage });
  }

  return { isUnread, isSaved, toggleSaved: isSaved ? unsaveMessage : saveMessage };
}
