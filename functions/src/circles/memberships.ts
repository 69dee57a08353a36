import { type DocumentReference, FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { MemberDocument } from '@/lib/circles/documents';
import type { CircleVisibility } from '@/lib/circles/inputs';
import { requireDisplayName } from '../account/displayName';
import { getCollection } from '../shared/database';
import { createNotFoundError, RefusalError } from '../shared/refusalError';

export function getMemberRef(circleId: string, uid: string): DocumentReference<MemberDocument> {
  return getCollection('members', getCollection('circles').doc(circleId)).doc(uid);
}

/**
 * Visibility never changes, so it is read outside any transaction, and simultaneous joins and posts do not
 * contend for the circle's lock. Their update of the circle still fails if it is deleted meanwhile.
 */
export async function readCircleVisibility(circleId: string): Promise<CircleVisibility | undefined> {
  return (await getCollection('circles').doc(circleId).get()).data()?.visibility;
}

export async function isCircleMember(
  transaction: Transaction,
  circleId: string,
  uid: string,
): Promise<boolean> {
  return (await transaction.get(getMemberRef(circleId, uid))).exists;
}

export async function isCircleOwner(
  transaction: Transaction,
  circleId: string,
  uid: string,
): Promise<boolean> {
  return (await transaction.get(getCollection('circles').doc(circleId))).data()?.ownerUid === uid;
}

export async function requireCircleOwner(
  transaction: Transaction,
  circleId: string,
  uid: string,
): Promise<void> {
  if (!(await isCircleOwner(transaction, circleId, uid))) throw createNotFoundError('circleId', circleId);
}

/** Does nothing for a current member. A removed member needs an `inviteCode` made after the removal. */
export async function addMembership(
  transaction: Transaction,
  circleId: string,
  uid: string,
  inviteCode?: string,
): Promise<void> {
  const displayName = await requireDisplayName(transaction, uid);
  if (await isCircleMember(transaction, circleId, uid)) return;

  const circleRef = getCollection('circles').doc(circleId);
  const removalRef = getCollection('removedMembers', circleRef).doc(uid);
  const removal = (await transaction.get(removalRef)).data();
  if (removal && (!inviteCode || inviteCode === removal.inviteCode)) {
    throw new RefusalError('removedFromCircle', `user "${uid}" was removed from circle "${circleId}"`);
  }

  const member: MemberDocument = { circleId, uid, displayName, role: 'member', joinedAt: Timestamp.now() };
  if (removal) transaction.delete(removalRef);
  transaction.create(getMemberRef(circleId, uid), member);
  transaction.update(circleRef, { memberCount: FieldValue.increment(1) });
}

/** The caller has checked in `transaction` that `uid` is a member. */
export function deleteMembership(transaction: Transaction, circleId: string, uid: string): void {
  transaction.delete(getMemberRef(circleId, uid));
  transaction.update(getCollection('circles').doc(circleId), { memberCount: FieldValue.increment(-1) });
}

export function assignOwner(transaction: Transaction, circleId: string, ownerUid: string): void {
  transaction.update(getMemberRef(circleId, ownerUid), { role: 'owner' });
  transaction.update(getCollection('circles').doc(circleId), { ownerUid });
}
