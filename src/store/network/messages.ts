import { z } from 'zod';
import { BROADCAST_RECIPIENT } from '@/lib/inbox/documents';
import { type Message, messageSchema } from '@/lib/network/messages';
import { createCollectionStore, createValueStore, useStoredEntries } from '../persistence';

const MAX_READ_ID_COUNT = 2000;

/** Whole copies by message id, so that they open offline and outlive the server's. */
export const savedMessagesStore = createCollectionStore({
  name: 'savedMessages',
  version: 1,
  schema: messageSchema,
  isBackedUp: true,
});

/** The most recently read first. */
export const readMessageIdsStore = createValueStore(
  { name: 'readMessageIds', version: 1, schema: z.array(z.string()), isBackedUp: false },
  [],
);

/** The saved broadcasts and the saved messages to `uid`, newest first. */
export function useSavedMessages(uid: string | null): Message[] {
  return Object.values(useStoredEntries(savedMessagesStore))
    .filter(({ recipientUid }) => recipientUid === BROADCAST_RECIPIENT || recipientUid === uid)
    .sort((first, second) => second.sentAt - first.sentAt);
}

export function removePersonalMessages(uid: string): void {
  for (const { id, recipientUid } of Object.values(savedMessagesStore.state.getState())) {
    if (recipientUid === uid) savedMessagesStore.removeEntry(id);
  }
}

export function markMessageRead(messageId: string): void {
  const readIds = new Set([messageId, ...readMessageIdsStore.getValue()]);
  readMessageIdsStore.setValue([...readIds].slice(0, MAX_READ_ID_COUNT));
}
