import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireDisplayName } from '../account/displayName';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { runIdempotentTransaction } from '../shared/idempotency';
import { checkRateLimit } from '../shared/rateLimits';
import { isRequestAuthor, requireVisibleRequest } from './requestAccess';

export const addComment = defineCallable('addComment', async (input, uid) => {
  const { requestId, body } = input;
  // A read-only transaction takes no lock, so simultaneous comments on one request do not contend.
  const request = await database.runTransaction(
    (transaction) => requireVisibleRequest(transaction, requestId, uid),
    { readOnly: true },
  );

  return runIdempotentTransaction(uid, input, async (transaction) => {
    const displayName = await requireDisplayName(transaction, uid);
    const isByRequestAuthor = await isRequestAuthor(transaction, requestId, uid);
    const rateLimit = await checkRateLimit(transaction, 'commentsPerUser', uid);

    const isAnonymous = isByRequestAuthor && request.anonymous;
    const requestRef = getCollection('prayerRequests').doc(requestId);
    const commentRef = getCollection('comments', requestRef).doc();
    rateLimit.recordUse();
    transaction.create(commentRef, {
      ...(isAnonymous ? {} : { authorUid: uid, authorDisplayName: displayName }),
      body,
      isByRequestAuthor,
      createdAt: Timestamp.now(),
    });
    transaction.update(requestRef, { commentCount: FieldValue.increment(1) });
    return { commentId: commentRef.id };
  });
});
