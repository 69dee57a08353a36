import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { assignOwner, deleteMembership, getMemberRef } from '../circles/memberships';
import { deleteCommentAndReports } from '../prayer/comments';
import { CASCADE_OPTIONS } from '../shared/cascadeOptions';
import { database, deleteQueryResults, getCollection, getCollectionGroup } from '../shared/database';

async function anonymizeAndHideRequests(uid: string): Promise<void> {
  const authorships = await getCollection('prayerRequestAuthors').where('authorUid', '==', uid).get();
  for (const authorship of authorships.docs) {
    await database.runTransaction(async (transaction) => {
      const request = await transaction.get(getCollection('prayerRequests').doc(authorship.id));
      transaction.delete(authorship.ref);
      if (!request.exists) return;
      transaction.update(request.ref, {
        anonymous: true,
        status: 'hidden',
        authorUid: FieldValue.delete(),
        authorDisplayName: FieldValue.delete(),
      });
    });
  }
}

async function deleteComments(uid: string): Promise<void> {
  const comments = await getCollectionGroup('comments').where('authorUid', '==', uid).get();
  for (const { ref } of comments.docs) {
    const [, requestId, , commentId] = ref.path.split('/');
    await database.runTransaction((transaction) =>
      deleteCommentAndReports(transaction, requestId, commentId),
    );
  }
}

/** The reports stay, because a request that they hid would otherwise never reach an editor. */
async function anonymizeReports(uid: string): Promise<void> {
  const reports = await getCollection('reports').where('reporterUid', '==', uid).get();
  await Promise.all(reports.docs.map(({ ref }) => ref.update({ reporterUid: null })));
}

/** An owned circle passes to its longest-standing member, or is deleted if it has no other. */
function leaveOrTransferCircle(circleId: string, uid: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const memberRef = getMemberRef(circleId, uid);
    const member = (await transaction.get(memberRef)).data();
    if (!member) return;

    if (member.role === 'owner') {
      const oldestMembers = await transaction.get(memberRef.parent.orderBy('joinedAt').limit(2));
      const successor = oldestMembers.docs.find(({ id }) => id !== uid);
      if (!successor) {
        transaction.delete(getCollection('circles').doc(circleId)).delete(memberRef);
        return;
      }
      assignOwner(transaction, circleId, successor.id);
    }
    deleteMembership(transaction, circleId, uid);
  });
}

async function leaveCircles(uid: string): Promise<void> {
  const memberships = await getCollectionGroup('members').where('uid', '==', uid).get();
  for (const membership of memberships.docs) await leaveOrTransferCircle(membership.data().circleId, uid);
}

export const cleanUpDeletedUser = onDocumentDeleted(
  { ...CASCADE_OPTIONS, document: 'users/{uid}' },
  async ({ params: { uid } }) => {
    await getCollection('editors').doc(uid).delete();
    await anonymizeAndHideRequests(uid);
    await deleteComments(uid);
    await anonymizeReports(uid);
    await leaveCircles(uid);
    await Promise.all([
      deleteQueryResults(getCollectionGroup('reactions').where('uid', '==', uid)),
      deleteQueryResults(getCollectionGroup('removedMembers').where('uid', '==', uid)),
      deleteQueryResults(getCollectionGroup('blockedUsers').where('blockedUid', '==', uid)),
      deleteQueryResults(getCollection('messages').where('recipientUid', '==', uid)),
      database.recursiveDelete(getCollection('users').doc(uid)),
    ]);
  },
);
