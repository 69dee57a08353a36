import type { Transaction } from 'firebase-admin/firestore';
import { database } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { createNotFoundError } from '../shared/refusalError';
import { deleteCommentAndReports, getCommentRef } from './comments';
import { isRequestAuthor, ownsCircleOfRequest } from './requestAccess';

async function canDeleteComment(
  transaction: Transaction,
  requestId: string,
  commentId: string,
  uid: string,
): Promise<boolean> {
  const comment = (await transaction.get(getCommentRef(requestId, commentId))).data();
  if (!comment) return false;
  if (comment.authorUid === uid) return true;
  // The comments of an anonymous author carry no uid.
  if (comment.isByRequestAuthor && (await isRequestAuthor(transaction, requestId, uid))) return true;
  return ownsCircleOfRequest(transaction, requestId, uid);
}

export const deleteComment = defineCallable('deleteComment', ({ requestId, commentId }, uid) =>
  database.runTransaction(async (transaction) => {
    const isAllowed = await canDeleteComment(transaction, requestId, commentId, uid);
    if (!isAllowed) throw createNotFoundError('commentId', commentId);

    await deleteCommentAndReports(transaction, requestId, commentId);
  }),
);
