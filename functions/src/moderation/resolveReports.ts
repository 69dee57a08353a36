import type { Transaction } from 'firebase-admin/firestore';
import type { ReportTarget } from '@/lib/backend/callables';
import { deleteCommentAndReports } from '../prayer/comments';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { createNotFoundError } from '../shared/refusalError';
import { queryOpenReports } from './reportQueries';

async function removeTarget(transaction: Transaction, { requestId, commentId }: ReportTarget): Promise<void> {
  if (commentId) await deleteCommentAndReports(transaction, requestId, commentId);
  else transaction.delete(getCollection('prayerRequests').doc(requestId));
}

/** A request whose author deleted their account has no authorship document, and stays hidden. */
async function restoreRequest(transaction: Transaction, requestId: string): Promise<void> {
  const requestRef = getCollection('prayerRequests').doc(requestId);
  const request = (await transaction.get(requestRef)).data();
  const authorship = await transaction.get(getCollection('prayerRequestAuthors').doc(requestId));
  if (!request || !authorship.exists) return;

  transaction.update(requestRef, { status: request.answeredAt ? 'answered' : 'open' });
}

/** An editor decides only on content that has open reports. */
export const resolveReports = defineCallable('resolveReports', ({ decision, ...target }, uid) =>
  database.runTransaction(async (transaction) => {
    const editor = await transaction.get(getCollection('editors').doc(uid));
    if (!editor.exists) throw createNotFoundError('requestId', target.requestId);
    const openReports = await transaction.get(queryOpenReports(target));
    if (openReports.empty) throw createNotFoundError('requestId', target.requestId);

    if (decision === 'remove') {
      await removeTarget(transaction, target);
      for (const { ref } of openReports.docs) transaction.delete(ref);
      return;
    }
    if (!target.commentId) await restoreRequest(transaction, target.requestId);
    for (const { ref } of openReports.docs) transaction.update(ref, { state: 'resolved' });
  }),
);
