import { Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { runIdempotentTransaction } from '../shared/idempotency';
import { checkRateLimit } from '../shared/rateLimits';
import { requireOwnVisibleRequest } from './requestAccess';

export const addRequestUpdate = defineCallable('addRequestUpdate', (input, uid) =>
  runIdempotentTransaction(uid, input, async (transaction) => {
    await requireOwnVisibleRequest(transaction, input.requestId, uid);
    const rateLimit = await checkRateLimit(transaction, 'updatesPerUser', uid);

    const createdAt = Timestamp.now();
    const requestRef = getCollection('prayerRequests').doc(input.requestId);
    const updateRef = getCollection('updates', requestRef).doc();
    rateLimit.recordUse();
    transaction.create(updateRef, { body: input.body, createdAt });
    transaction.update(requestRef, { lastUpdateAt: createdAt });
    return { updateId: updateRef.id };
  }),
);
