import { Timestamp } from 'firebase-admin/firestore';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { requireOwnVisibleRequest } from './requestAccess';

export const editPrayerRequest = defineCallable('editPrayerRequest', ({ requestId, title, body }, uid) =>
  database.runTransaction(async (transaction) => {
    const request = await requireOwnVisibleRequest(transaction, requestId, uid);
    if (request.title === title && request.body === body) return;

    const requestRef = getCollection('prayerRequests').doc(requestId);
    transaction.update(requestRef, { title, body, updatedAt: Timestamp.now() });
  }),
);
