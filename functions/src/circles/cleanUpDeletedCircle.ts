import { onDocumentDeleted } from 'firebase-functions/firestore';
import { CASCADE_OPTIONS } from '../shared/cascadeOptions';
import { database, deleteQueryResults, getCollection } from '../shared/database';

/** Each deleted request starts its own `cleanUpDeletedRequest`. */
export const cleanUpDeletedCircle = onDocumentDeleted(
  { ...CASCADE_OPTIONS, document: 'circles/{circleId}' },
  async ({ params: { circleId } }) => {
    await Promise.all([
      deleteQueryResults(getCollection('circleInvites').where('circleId', '==', circleId)),
      deleteQueryResults(getCollection('prayerRequests').where('circleId', '==', circleId)),
      database.recursiveDelete(getCollection('circles').doc(circleId)),
    ]);
  },
);
