import type { StoredTimestamp } from '../backend/fields';
import type { CircleVisibility } from './inputs';

/** `circles/{circleId}`. The owner's app writes `name` and `description`. */
export type CircleDocument = {
  name: string;
  description: string;
  visibility: CircleVisibility;
  ownerUid: string;
  memberCount: number;
  createdAt: StoredTimestamp;
  lastRequestAt: StoredTimestamp | null;
};

export type CircleRole = 'owner' | 'member';

/** `circles/{circleId}/members/{uid}` */
export type MemberDocument = {
  circleId: string;
  uid: string;
  displayName: string;
  role: CircleRole;
  joinedAt: StoredTimestamp;
};

/** `circleInvites/{inviteCode}`. Each circle has one, which its owner finds by querying `circleId`. */
export type CircleInviteDocument = { circleId: string };

/**
 * `users/{uid}/circleVisits/{circleId}`, written by the app with a server timestamp. The circle is unread
 * when its `lastRequestAt` is later than `seenAt`. This is not a field of the membership, where other
 * members could match its time to an anonymous request.
 */
export type CircleVisitDocument = { seenAt: StoredTimestamp };
