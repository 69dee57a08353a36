import { collection, type Firestore, limit, orderBy, query, type Query, where } from 'firebase/firestore';
import { COLLECTIONS } from '@/lib/backend/collections';
import { BROADCAST_RECIPIENT } from '@/lib/inbox/documents';
import { type LiveSource, mapSource } from '@/lib/network/liveSource';
import { type Message, messageSchema, selectValidRecords } from '@/lib/network/messages';
import { watchQuery } from './snapshots';

/** Every launch reads this many messages, so it is smaller than a page of the inbox. */
const LATEST_MESSAGE_COUNT = 10;

/** A null `uid` is a guest, who receives only broadcasts. */
export function createInboxQuery(firestore: Firestore, uid: string | null): Query {
  const recipients = uid === null ? [BROADCAST_RECIPIENT] : [BROADCAST_RECIPIENT, uid];
  return query(collection(firestore, COLLECTIONS.messages), where('recipientUid', 'in', recipients));
}

/** The unread count and the push gateway both subscribe to this, and the SDK gives them one listener. */
export function watchLatestMessages(firestore: Firestore, uid: string | null): LiveSource<Message[]> {
  const latestQuery = query(
    createInboxQuery(firestore, uid),
    orderBy('sentAt', 'desc'),
    limit(LATEST_MESSAGE_COUNT),
  );
  return mapSource(watchQuery(latestQuery), (records) => selectValidRecords(records, messageSchema));
}
