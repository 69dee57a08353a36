import type { StoredTimestamp } from '../backend/fields';
import type { ReactionEmoji, ReportReason } from './inputs';

/** The rules refuse a query of requests unless it filters `status` to these values. */
export const VISIBLE_REQUEST_STATUSES = ['open', 'answered'] as const;

export type RequestStatus = (typeof VISIBLE_REQUEST_STATUSES)[number] | 'hidden';

export const EMPTY_REACTION_COUNTS: Record<ReactionEmoji, number> = {
  '🙏': 0,
  '❤️': 0,
  '😢': 0,
  '🕊️': 0,
  '✨': 0,
};

/** Both fields are absent from whatever an anonymous author writes on their request. */
export type AuthorIdentity = { authorUid?: string; authorDisplayName?: string };

/** `prayerRequests/{requestId}` */
export type PrayerRequestDocument = AuthorIdentity & {
  title: string;
  body: string;
  anonymous: boolean;
  circleId: string | null;
  /** True outside any circle and in a public circle. */
  isPublic: boolean;
  status: RequestStatus;
  reactionCounts: Record<ReactionEmoji, number>;
  commentCount: number;
  createdAt: StoredTimestamp;
  /** When the title or the body last changed. Equals `createdAt` until the first edit. */
  updatedAt: StoredTimestamp;
  answeredAt: StoredTimestamp | null;
  /** When the author last added an update or marked the request answered. */
  lastUpdateAt: StoredTimestamp | null;
};

/** `prayerRequestAuthors/{requestId}`, for named and anonymous requests alike. */
export type RequestAuthorDocument = { authorUid: string; createdAt: StoredTimestamp };

/** `prayerRequests/{requestId}/reactions/{uid}`, written by the app. */
export type ReactionDocument = { requestId: string; uid: string; emoji: ReactionEmoji };

/** `prayerRequests/{requestId}/comments/{commentId}` */
export type CommentDocument = AuthorIdentity & {
  body: string;
  isByRequestAuthor: boolean;
  createdAt: StoredTimestamp;
};

/** `prayerRequests/{requestId}/updates/{updateId}` */
export type RequestUpdateDocument = { body: string; createdAt: StoredTimestamp };

/**
 * `users/{uid}/follows/{requestId}`, written by the app with server timestamps.
 * The request has an unseen update when its `lastUpdateAt` is later than `seenAt`.
 */
export type FollowDocument = { requestId: string; createdAt: StoredTimestamp; seenAt: StoredTimestamp };

/** `users/{uid}/blockedUsers/{blockedUid}`, written by the app with a server timestamp. */
export type BlockedUserDocument = { blockedUid: string; displayName: string; createdAt: StoredTimestamp };

/** `reports/{reportId}`. It copies the text, because an editor cannot read hidden or private requests. */
export type ReportDocument = {
  requestId: string;
  commentId: string | null;
  /** Null after the reporter deletes their account. */
  reporterUid: string | null;
  reason: ReportReason;
  state: 'open' | 'resolved';
  /** The title of the request, in a comment's report too. */
  title: string;
  /** The body of the reported request or comment. */
  body: string;
  createdAt: StoredTimestamp;
};
