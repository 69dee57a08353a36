import { Timestamp } from 'firebase-admin/firestore';
import { EMPTY_REACTION_COUNTS } from '@/lib/prayer/documents';
import { requireDisplayName } from '../account/displayName';
import { isCircleMember, readCircleVisibility } from '../circles/memberships';
import { getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { runIdempotentTransaction } from '../shared/idempotency';
import { checkRateLimit } from '../shared/rateLimits';
import { createNotFoundError } from '../shared/refusalError';

export const createPrayerRequest = defineCallable('createPrayerRequest', async (input, uid) => {
  const { title, body, anonymous, circleId } = input;
  const visibility = circleId ? await readCircleVisibility(circleId) : 'public';

  return runIdempotentTransaction(uid, input, async (transaction) => {
    const displayName = await requireDisplayName(transaction, uid);
    if (circleId && (!visibility || !(await isCircleMember(transaction, circleId, uid)))) {
      throw createNotFoundError('circleId', circleId);
    }
    const rateLimit = await checkRateLimit(transaction, 'requestsPerUser', uid);

    const createdAt = Timestamp.now();
    const requestRef = getCollection('prayerRequests').doc();
    rateLimit.recordUse();
    transaction.create(requestRef, {
      ...(anonymous ? {} : { authorUid: uid, authorDisplayName: displayName }),
      title,
      body,
      anonymous,
      circleId,
      isPublic: visibility === 'public',
      status: 'open',
      reactionCounts: EMPTY_REACTION_COUNTS,
      commentCount: 0,
      createdAt,
      updatedAt: createdAt,
      answeredAt: null,
      lastUpdateAt: null,
    });
    transaction.create(getCollection('prayerRequestAuthors').doc(requestRef.id), {
      authorUid: uid,
      createdAt,
    });
    if (circleId) transaction.update(getCollection('circles').doc(circleId), { lastRequestAt: createdAt });
    return { requestId: requestRef.id };
  });
});
