import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CommentDocument } from '@/lib/prayer/documents';
import { queryReports } from '../moderation/reportQueries';
import { getCollection } from '../shared/database';

export function getCommentRef(requestId: string, commentId: string): DocumentReference<CommentDocument> {
  return getCollection('comments', getCollection('prayerRequests').doc(requestId)).doc(commentId);
}

/** Does nothing if the comment is already deleted, so `commentCount` drops once. */
export async function deleteCommentAndReports(
  transaction: Transaction,
  requestId: string,
  commentId: string,
): Promise<void> {
  const comment = await transaction.get(getCommentRef(requestId, commentId));
  if (!comment.exists) return;
  const reports = await transaction.get(queryReports({ requestId, commentId }));

  for (const { ref } of [comment, ...reports.docs]) transaction.delete(ref);
  transaction.update(getCollection('prayerRequests').doc(requestId), {
    commentCount: FieldValue.increment(-1),
  });
}
