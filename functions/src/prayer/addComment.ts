import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireDisplayName } from '../account/displayName';
import { getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { runIdempotentTransaction } from '../shared/idempotency';
import { checkRateLimit } from '../shared/rateLimits';
import { isRequestAuthor, requireVisibleRequest } from './requestAccess';

export const addComment = defineCallable('addComment', (input, uid) =>
  runIdempotentTransaction(uid, input, async (transaction) => {
    const displayName = await requireDisplayName(transaction, uid);
    const isByRequestAuthor = await isRequestAuthor(transaction, input.requestId, uid);
    const rateLimit = await checkRateLimit(transaction, 'commentsPerUser', uid);
    const request = await requireVisibleRequest(transaction, input.requestId, uid);

    const isAnonymous = isByRequestAuthor && request.anonymous;
    const requestRef = getCollection('prayerRequests').doc(input.requestId);
    const commentRef = getCollection('comments', requestRef).doc();
    rateLimit.recordUse();
    transaction.create(commentRef, {
      ...(isAnonymous ? {} : { authorUid: uid, authorDisplayName: displayName }),
      body: input.body,
      isByRequestAuthor,
      createdAt: Timestamp.now(),
    });
    transaction.update(requestRef, { commentCount: FieldValue.increment(1) });
    return { commentId: commentRef.id };
  }),
);
