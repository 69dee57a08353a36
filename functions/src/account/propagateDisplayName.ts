import type { Query } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { CASCADE_OPTIONS } from '../shared/cascadeOptions';
import { database, getCollection, getCollectionGroup } from '../shared/database';

const PAGE_SIZE = 200;

/** Events can arrive out of order, so the name comes from the user's document and not from the event. */
async function copyDisplayName(uid: string, query: Query, nameField: string): Promise<void> {
  const documents = await database.runTransaction(async (transaction) => {
    const displayName = (await transaction.get(getCollection('users').doc(uid))).data()?.displayName;
    if (!displayName) return [];

    const { docs } = await transaction.get(query.select(nameField).limit(PAGE_SIZE));
    const staleDocuments = docs.filter((document) => document.get(nameField) !== displayName);
    for (const { ref } of staleDocuments) transaction.update(ref, { [nameField]: displayName });
    return docs;
  });
  if (documents.length === PAGE_SIZE)
    await copyDisplayName(uid, query.startAfter(documents.at(-1)), nameField);
}

/** Anonymous requests and comments have no `authorUid`, so these queries never match them. */
export const propagateDisplayName = onDocumentUpdated(
  { ...CASCADE_OPTIONS, document: 'users/{uid}' },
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
