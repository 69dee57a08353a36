import type { Transaction } from 'firebase-admin/firestore';
import type { PrayerRequestDocument } from '@/lib/prayer/documents';
import { isCircleMember, isCircleOwner } from '../circles/memberships';
import { getCollection } from '../shared/database';
import { createNotFoundError } from '../shared/refusalError';

export async function isRequestAuthor(
  transaction: Transaction,
  requestId: string,
  uid: string,
): Promise<boolean> {
  const authorship = await transaction.get(getCollection('prayerRequestAuthors').doc(requestId));
  return authorship.data()?.authorUid === uid;
}

export async function ownsCircleOfRequest(
  transaction: Transaction,
  requestId: string,
  uid: string,
): Promise<boolean> {
  const circleId = (await transaction.get(getCollection('prayerRequests').doc(requestId))).data()?.circleId;
  return circleId ? isCircleOwner(transaction, circleId, uid) : false;
}

/** Returns a request that is not hidden and, if it is private, belongs to one of the circles of `uid`. */
export async function requireVisibleRequest(
  transaction: Transaction,
  requestId: string,
  uid: string,
): Promise<PrayerRequestDocument> {
  const request = (await transaction.get(getCollection('prayerRequests').doc(requestId))).data();
  if (request && request.status !== 'hidden') {
    if (request.isPublic) return request;
    if (request.circleId && (await isCircleMember(transaction, request.circleId, uid))) return request;
  }
  throw createNotFoundError('requestId', requestId);
}

export async function requireOwnVisibleRequest(
  transaction: Transaction,
  requestId: string,
  uid: string,
): Promise<PrayerRequestDocument> {
  if (!(await isRequestAuthor(transaction, requestId, uid)))
    throw createNotFoundError('requestId', requestId);
  return requireVisibleRequest(transaction, requestId, uid);
}
