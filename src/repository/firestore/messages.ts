import { collection, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';
import { COLLECTIONS } from '@/lib/backend/collections';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { MessageDocument } from '@/lib/inbox/documents';
import { type LiveSource, mapSource } from '@/lib/network/liveSource';
import {
  type FeastNews,
  feastNewsSchema,
  type Message,
  messageSchema,
  selectValidRecords,
} from '@/lib/network/messages';
import type { PagedList } from '@/lib/network/paging';
import { createInboxQuery } from '@/services/network/inbox';
import { watchQuery } from '@/services/network/snapshots';
import { watchNewestFirst } from './pagedQueries';

const MAX_FEAST_NEWS_COUNT = 5;

export function watchInbox(
  firestore: Firestore,
  uid: string | null,
  cursors: number[],
): LiveSource<PagedList<Message>> {
  const messages = watchNewestFirst<MessageDocument>([createInboxQuery(firestore, uid)], 'sentAt', cursors);
  return mapSource(messages, ({ items, nextCursor }) => ({
    items: selectValidRecords(items, messageSchema),
    nextCursor,
  }));
}

/** The news of the days from `startDate` through `endDate`. */
export function watchFeastNews(
  firestore: Firestore,
  startDate: IsoDate,
  endDate: IsoDate,
): LiveSource<FeastNews[]> {
  const news = query(
    collection(firestore, COLLECTIONS.feastNews),
    where('date', '>=', startDate),
    where('date', '<=', endDate),
    orderBy('date'),
    limit(MAX_FEAST_NEWS_COUNT),
  );
  return mapSource(watchQuery(news), (records) => selectValidRecords(records, feastNewsSchema));
}
