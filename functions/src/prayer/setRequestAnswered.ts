import { Timestamp } from 'firebase-admin/firestore';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { requireOwnVisibleRequest } from './requestAccess';

export const setRequestAnswered = defineCallable('setRequestAnswered', ({ requestId, isAnswered }, uid) =>
  database.runTransaction(async (transaction) => {
    const request = await requireOwnVisibleRequest(transaction, requestId, uid);
    const status = isAnswered ? 'answered' : 'open';
    if (request.status === status) return;

    const answeredAt = isAnswered ? Timestamp.now() : null;
    const lastUpdateAt = answeredAt ?? request.lastUpdateAt;
    transaction.update(getCollection('prayerRequests').doc(requestId), { status, answeredAt, lastUpdateAt });
  }),
);
