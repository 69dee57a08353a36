import { collection, doc, type DocumentReference, type Firestore, orderBy, query } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ReportTarget } from '@/lib/backend/callables';
import { COLLECTIONS } from '@/lib/backend/collections';
import { type LiveSource, mapSource } from '@/lib/network/liveSource';
import type { PagedList } from '@/lib/network/paging';
import type { PrayerRequest, RequestComment, RequestUpdate } from '@/lib/network/records';
import type {
  CommentDocument,
  PrayerRequestDocument,
  ReactionDocument,
  RequestUpdateDocument,
} from '@/lib/prayer/documents';
import type { ReactionEmoji } from '@/lib/prayer/inputs';
import { watchDocument, watchQuery, watchRestrictedDocument } from '@/services/network/snapshots';
import type { UserScope } from './account';
import { watchNewestFirst } from './pagedQueries';
import { callFunction, commitWrite } from './writes';

function getRequestReference(firestore: Firestore, requestId: string): DocumentReference {
  return doc(firestore, COLLECTIONS.prayerRequests, requestId);
}

function getReactionReference({ firestore, uid }: UserScope, requestId: string): DocumentReference {
  return doc(getRequestReference(firestore, requestId), COLLECTIONS.reactions, uid);
}

/** Delivers null for a request that is deleted, hidden, or in another person's private circle. */
export function watchRequest(firestore: Firestore, requestId: string): LiveSource<PrayerRequest | null> {
  return watchRestrictedDocument<PrayerRequestDocument>(getRequestReference(firestore, requestId));
}

/** An anonymous request names no author, but only its author can read the matching author document. */
export function watchIsAuthor({ firestore }: UserScope, requestId: string): LiveSource<boolean> {
  const reference = doc(firestore, COLLECTIONS.prayerRequestAuthors, requestId);
  return mapSource(watchRestrictedDocument(reference), (author) => author !== null);
}

export function watchUpdates(firestore: Firestore, requestId: string): LiveSource<RequestUpdate[]> {
  const updates = collection(getRequestReference(firestore, requestId), COLLECTIONS.updates);
  return watchQuery<RequestUpdateDocument>(query(updates, orderBy('createdAt', 'desc')));
}

export function watchComments(
  firestore: Firestore,
  requestId: string,
  cursors: number[],
): LiveSource<PagedList<RequestComment>> {
  const comments = collection(getRequestReference(firestore, requestId), COLLECTIONS.comments);
  return watchNewestFirst<CommentDocument>([comments], 'createdAt', cursors);
}

export function watchOwnReaction(scope: UserScope, requestId: string): LiveSource<ReactionEmoji | null> {
  const reaction = watchDocument<ReactionDocument>(getReactionReference(scope, requestId));
  return mapSource(reaction, (record) => record?.emoji ?? null);
}

/** A null `emoji` removes the reaction. */
export function setReaction(scope: UserScope, requestId: string, emoji: ReactionEmoji | null): Promise<void> {
  const reference = getReactionReference(scope, requestId);
  return commitWrite(scope.firestore, (transaction) =>
    emoji === null
      ? transaction.delete(reference)
      : transaction.set(reference, { requestId, uid: scope.uid, emoji }),
  );
}

export function deleteContent(functions: Functions, { requestId, commentId }: ReportTarget): Promise<void> {
  return commentId === null
    ? callFunction(functions, 'deletePrayerRequest', { requestId })
    : callFunction(functions, 'deleteComment', { requestId, commentId });
}
