import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { MAX_REQUESTS_PER_DAY } from '@/lib/prayer/inputs';
import { getCollection } from './database';
import { RefusalError } from './refusalError';
import type { RateLimitDocument } from './serverDocuments';
import { hashText } from './tokens';

/** The limits per network are generous, because a church's Wi-Fi or a mobile carrier shares one address. */
const RATE_LIMITS = {
  requestsPerUser: { maxUseCount: MAX_REQUESTS_PER_DAY, windowMs: millisecondsInDay },
  updatesPerUser: { maxUseCount: 30, windowMs: millisecondsInDay },
  commentsPerUser: { maxUseCount: 60, windowMs: millisecondsInHour },
  reportsPerUser: { maxUseCount: 20, windowMs: millisecondsInDay },
  circlesPerUser: { maxUseCount: 40, windowMs: millisecondsInDay },
  inviteGuessesPerUser: { maxUseCount: 10, windowMs: millisecondsInHour },
  inviteGuessesPerNetwork: { maxUseCount: 100, windowMs: millisecondsInHour },
  signInCodesPerEmail: { maxUseCount: 5, windowMs: millisecondsInHour },
  signInCodesPerEmailDaily: { maxUseCount: 10, windowMs: millisecondsInDay },
  signInCodesPerNetwork: { maxUseCount: 100, windowMs: millisecondsInHour },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export function getRateLimitRef(name: RateLimitName, subject: string): DocumentReference<RateLimitDocument> {
  return getCollection('rateLimits').doc(`${name}_${hashText(subject)}`);
}

/**
 * Throws if `subject` has used up the limit's sliding window. Recording a use is a second step, because a
 * transaction must finish all its reads before its first write.
 */
export async function checkRateLimit(
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<{ recordUse(): void }> {
  const { maxUseCount, windowMs } = RATE_LIMITS[name];
  const snapshot = await transaction.get(getRateLimitRef(name, subject));
  const nowMs = Date.now();
  const useTimesMs = (snapshot.data()?.useTimesMs ?? []).filter((timeMs) => timeMs > nowMs - windowMs);

  if (useTimesMs.length >= maxUseCount) {
    const reason = name === 'requestsPerUser' ? 'postLimitReached' : 'rateLimited';
    const retryAfterSeconds = Math.ceil((useTimesMs[0] + windowMs - nowMs) / 1000);
    throw new RefusalError(reason, `${name} allows ${maxUseCount} uses in ${windowMs} ms`, retryAfterSeconds);
  }

  return {
    recordUse() {
      const expiresAt = Timestamp.fromMillis(nowMs + windowMs);
      transaction.set(snapshot.ref, { useTimesMs: [...useTimesMs, nowMs], expiresAt });
    },
  };
}
