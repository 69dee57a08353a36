import type { StoredTimestamp } from '../backend/fields';
import type { IsoDate } from '../dates/isoDate';

export const BROADCAST_RECIPIENT = 'all';

/** `messages/{messageId}`, typed by an editor in the console. */
export type MessageDocument = {
  /** A uid, or `BROADCAST_RECIPIENT`. */
  recipientUid: string;
  title: string;
  body: string;
  sentAt: StoredTimestamp;
};

/** `feastNews/{newsId}`, typed by an editor in the console. `date` is the day of the occasion. */
export type FeastNewsDocument = { title: string; body: string; date: IsoDate };
