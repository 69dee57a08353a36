import type { Timestamp } from 'firebase-admin/firestore';
import type { ReactionEmoji } from '@/lib/prayer/inputs';

// No client reads or writes these documents.

/** A TTL policy deletes the document, typically within a day after `expiresAt`. */
type Expiring = { expiresAt: Timestamp };

/** `signInAttempts/{hash of the attempt id}` */
export type SignInAttemptDocument = Expiring & {
  email: string;
  codeHash: string;
  codeChallenge: string;
  remainingAttemptCount: number;
};

/** `authorizationCodes/{hash of the code}` */
export type AuthorizationCodeDocument = Expiring & { email: string; codeChallenge: string };

/** `rateLimits/{limit name}_{hash of the subject}` */
export type RateLimitDocument = Expiring & { useTimesMs: number[] };

/** `users/{uid}/idempotencyKeys/{key}` */
export type IdempotencyKeyDocument = Expiring & { inputHash: string; output: object };

/** `prayerRequests/{requestId}/countedReactions/{uid}`: the emoji that `reactionCounts` includes. */
export type CountedReactionDocument = { emoji: ReactionEmoji };

/** `circles/{circleId}/removedMembers/{uid}`, with the invite code that was valid at the removal. */
export type RemovedMemberDocument = { uid: string; inviteCode: string };
