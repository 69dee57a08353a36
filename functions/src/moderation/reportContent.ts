import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ReportTarget } from '@/lib/backend/callables';
import { REPORT_COUNT_TO_HIDE } from '@/lib/prayer/inputs';
import { requireDisplayName } from '../account/displayName';
import { getCommentRef } from '../prayer/comments';
import { isRequestAuthor, requireVisibleRequest } from '../prayer/requestAccess';
import { database, getCollection } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { checkRateLimit } from '../shared/rateLimits';
import { createNotFoundError, RefusalError } from '../shared/refusalError';
import { hashText } from '../shared/tokens';
import { queryOpenReports } from './reportQueries';

async function readReportedContent(
  transaction: Transaction,
  { requestId, commentId }: ReportTarget,
  uid: string,
): Promise<{ title: string; body: string; isOwnContent: boolean }> {
  const { title, body } = await requireVisibleRequest(transaction, requestId, uid);
  const isOwnRequest = await isRequestAuthor(transaction, requestId, uid);
  if (!commentId) return { title, body, isOwnContent: isOwnRequest };

  const comment = (await transaction.get(getCommentRef(requestId, commentId))).data();
  if (!comment) throw createNotFoundError('commentId', commentId);
  const isOwnContent = comment.isByRequestAuthor ? isOwnRequest : comment.authorUid === uid;
  return { title, body: comment.body, isOwnContent };
}

/** A user reports a target once, so the same three cannot hide a request again after it is restored. */
export const reportContent = defineCallable('reportContent', ({ reason, ...target }, uid) =>
  database.runTransaction(async (transaction) => {
    await requireDisplayName(transaction, uid);
    const reportRef = getCollection('reports').doc(
      hashText(`${target.requestId}/${target.commentId}/${uid}`),
    );
    if ((await transaction.get(reportRef)).exists) return;

    const { title, body, isOwnContent } = await readReportedContent(transaction, target, uid);
    if (isOwnContent) throw new RefusalError('cannotReportOwnContent', `user "${uid}" wrote the target`);
    const rateLimit = await checkRateLimit(transaction, 'reportsPerUser', uid);
    const earlierReports = await transaction.get(queryOpenReports(target).limit(REPORT_COUNT_TO_HIDE));

    rateLimit.recordUse();
    transaction.create(reportRef, {
      ...target,
      reporterUid: uid,
      reason,
      state: 'open',
      title,
      body,
      createdAt: Timestamp.now(),
    });
    if (!target.commentId && earlierReports.size + 1 >= REPORT_COUNT_TO_HIDE) {
      transaction.update(getCollection('prayerRequests').doc(target.requestId), { status: 'hidden' });
    }
  }),
);
