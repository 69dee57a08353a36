import { doc, type DocumentReference, serverTimestamp } from 'firebase/firestore';
import type { LiveSource } from '@/lib/network/liveSource';
import type { Follow } from '@/lib/network/records';
import type { FollowDocument } from '@/lib/prayer/documents';
import { watchDocument } from '@/services/network/snapshots';
import { getUserCollection, type UserScope } from './account';
import { commitWrite } from './writes';

function getFollowReference(scope: UserScope, requestId: string): DocumentReference {
  return doc(getUserCollection(scope, 'follows'), requestId);
}

export function watchFollow(scope: UserScope, requestId: string): LiveSource<Follow | null> {
  return watchDocument<FollowDocument>(getFollowReference(scope, requestId));
}

export function setFollowing(scope: UserScope, requestId: string, isFollowing: boolean): Promise<void> {
  const reference = getFollowReference(scope, requestId);
  return commitWrite(scope.firestore, (transaction) =>
    isFollowing
      ? transaction.set(reference, { requestId, createdAt: serverTimestamp(), seenAt: serverTimestamp() })
      : transaction.delete(reference),
  );
}

export function markUpdatesSeen(scope: UserScope, requestId: string): Promise<void> {
  return commitWrite(scope.firestore, (transaction) =>
    transaction.update(getFollowReference(scope, requestId), { seenAt: serverTimestamp() }),
  );
}
