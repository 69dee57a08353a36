import {
  collection,
  type CollectionReference,
  doc,
  type Firestore,
  serverTimestamp,
} from 'firebase/firestore';
import type { UserDocument } from '@/lib/account/documents';
import { COLLECTIONS } from '@/lib/backend/collections';
import { type LiveSource, mapSource } from '@/lib/network/liveSource';
import type { BlockedUser, Profile } from '@/lib/network/records';
import type { BlockedUserDocument } from '@/lib/prayer/documents';
import { watchDocument, watchQuery } from '@/services/network/snapshots';
import { commitWrite } from './writes';

/** The database and the signed-in user who reads or writes it. */
export type UserScope = { firestore: Firestore; uid: string };

export function getUserCollection(
  { firestore, uid }: UserScope,
  name: 'follows' | 'blockedUsers' | 'circleVisits',
): CollectionReference {
  return collection(firestore, COLLECTIONS.users, uid, COLLECTIONS[name]);
}

export function watchProfile({ firestore, uid }: UserScope): LiveSource<Profile | null> {
  return watchDocument<UserDocument>(doc(firestore, COLLECTIONS.users, uid));
}

export function setDisplayName({ firestore, uid }: UserScope, displayName: string): Promise<void> {
  return commitWrite(firestore, (transaction) =>
    transaction.update(doc(firestore, COLLECTIONS.users, uid), { displayName }),
  );
}

export function watchIsEditor({ firestore, uid }: UserScope): LiveSource<boolean> {
  return mapSource(watchDocument(doc(firestore, COLLECTIONS.editors, uid)), (editor) => editor !== null);
}

export function watchBlockedUsers(scope: UserScope): LiveSource<BlockedUser[]> {
  return watchQuery<BlockedUserDocument>(getUserCollection(scope, 'blockedUsers'));
}

export function blockUser(scope: UserScope, blockedUid: string, displayName: string): Promise<void> {
  const reference = doc(getUserCollection(scope, 'blockedUsers'), blockedUid);
  return commitWrite(scope.firestore, (transaction) =>
    transaction.set(reference, { blockedUid, displayName, createdAt: serverTimestamp() }),
  );
}

export function unblockUser(scope: UserScope, blockedUid: string): Promise<void> {
  const reference = doc(getUserCollection(scope, 'blockedUsers'), blockedUid);
  return commitWrite(scope.firestore, (transaction) => transaction.delete(reference));
}
