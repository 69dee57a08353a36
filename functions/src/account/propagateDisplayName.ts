import type { Query } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { database, getCollection, getCollectionGroup } from '../shared/database';

/** Events can arrive out of order, so the name comes from the user's document and not from the event. */
function copyDisplayName(uid: string, query: Query, nameField: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const displayName = (await transaction.get(getCollection('users').doc(uid))).data()?.displayName;
    if (!displayName) return;

    const { docs } = await transaction.get(query.select(nameField));
    const staleDocuments = docs.filter((document) => document.get(nameField) !== displayName);
    for (const { ref } of staleDocuments) transaction.update(ref, { [nameField]: displayName });
  });
}

/** Anonymous requests and comments have no `authorUid`, so these queries never match them. */
export const propagateDisplayName = onDocumentUpdated(
  { document: 'users/{uid}', retry: true },
  async ({ data, params: { uid } }) => {
    const isFirstName = data?.before.get('displayName') === null;
    if (isFirstName) return;

    const requests = getCollection('prayerRequests').where('authorUid', '==', uid);
    const comments = getCollectionGroup('comments').where('authorUid', '==', uid);
    const memberships = getCollectionGroup('members').where('uid', '==', uid);
    await copyDisplayName(uid, requests, 'authorDisplayName');
    await copyDisplayName(uid, comments, 'authorDisplayName');
    await copyDisplayName(uid, memberships, 'displayName');
  },
);
