import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { createNotFoundError } from '../shared/refusalError';
import { isRequestAuthor, ownsCircleOfRequest } from './requestAccess';

/** `cleanUpDeletedRequest` then deletes everything that belongs to the request. */
export const deletePrayerRequest = defineCallable('deletePrayerRequest', ({ requestId }, uid) =>
  database.runTransaction(async (transaction) => {
    const isAllowed =
      (await isRequestAuthor(transaction, requestId, uid)) ||
      (await ownsCircleOfRequest(transaction, requestId, uid));
    if (!isAllowed) throw createNotFoundError('requestId', requestId);

    transaction.delete(getCollection('prayerRequests').doc(requestId));
  }),
);
