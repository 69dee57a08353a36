import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { database, getCollection } from '../shared/database';

/**
 * Events can repeat and arrive out of order, so their data is ignored. The function compares the user's
 * current reaction with the one that it last counted, and applies the difference.
 */
export const countReaction = onDocumentWritten(
  { document: 'prayerRequests/{requestId}/reactions/{uid}', retry: true },
  async ({ params: { requestId, uid } }) => {
    // Read outside the transaction, so that simultaneous reactions do not contend for the request's lock.
    const requestRef = getCollection('prayerRequests').doc(requestId);
    if (!(await requestRef.get()).exists) return;

    await database.runTransaction(async (transaction) => {
      const countedRef = getCollection('countedReactions', requestRef).doc(uid);
      const countedEmoji = (await transaction.get(countedRef)).data()?.emoji;
      const emoji = (await transaction.get(getCollection('reactions', requestRef).doc(uid))).data()?.emoji;
      if (emoji === countedEmoji) return;

      transaction.update(requestRef, {
        ...(countedEmoji && { [`reactionCounts.${countedEmoji}`]: FieldValue.increment(-1) }),
        ...(emoji && { [`reactionCounts.${emoji}`]: FieldValue.increment(1) }),
      });
      if (emoji) transaction.set(countedRef, { emoji });
      else transaction.delete(countedRef);
    });
  },
);
