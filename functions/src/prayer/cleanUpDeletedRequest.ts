import { onDocumentDeleted } from 'firebase-functions/firestore';
import { CASCADE_OPTIONS } from '../shared/cascadeOptions';
import { database, deleteQueryResults, getCollection, getCollectionGroup } from '../shared/database';

export const cleanUpDeletedRequest = onDocumentDeleted(
  { ...CASCADE_OPTIONS, document: 'prayerRequests/{requestId}' },
  async ({ params: { requestId } }) => {
    await Promise.all([
      getCollection('prayerRequestAuthors').doc(requestId).delete(),
      deleteQueryResults(getCollection('reports').where('requestId', '==', requestId)),
      deleteQueryResults(getCollectionGroup('follows').where('requestId', '==', requestId)),
      database.recursiveDelete(getCollection('prayerRequests').doc(requestId)),
    ]);
  },
);
