import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
} from 'firebase-admin/firestore';
import type { UserDocument } from '@/lib/account/documents';
import { COLLECTIONS } from '@/lib/backend/collections';
import type { CircleDocument, CircleInviteDocument, MemberDocument } from '@/lib/circles/documents';
import type { MessageDocument } from '@/lib/inbox/documents';
import type {
  BlockedUserDocument,
  CommentDocument,
  FollowDocument,
  PrayerRequestDocument,
  ReactionDocument,
  ReportDocument,
  RequestAuthorDocument,
  RequestUpdateDocument,
} from '@/lib/prayer/documents';
import type {
  AuthorizationCodeDocument,
  CountedReactionDocument,
  IdempotencyKeyDocument,
  RateLimitDocument,
  RemovedMemberDocument,
  SignInAttemptDocument,
} from './serverDocuments';

type DocumentsByCollection = {
  users: UserDocument;
  follows: FollowDocument;
  blockedUsers: BlockedUserDocument;
  idempotencyKeys: IdempotencyKeyDocument;
  editors: object;
  prayerRequests: PrayerRequestDocument;
  prayerRequestAuthors: RequestAuthorDocument;
  reactions: ReactionDocument;
  countedReactions: CountedReactionDocument;
  comments: CommentDocument;
  updates: RequestUpdateDocument;
  reports: ReportDocument;
  circles: CircleDocument;
  members: MemberDocument;
  removedMembers: RemovedMemberDocument;
  circleInvites: CircleInviteDocument;
  messages: MessageDocument;
  signInAttempts: SignInAttemptDocument;
  authorizationCodes: AuthorizationCodeDocument;
  rateLimits: RateLimitDocument;
};

type CollectionName = keyof DocumentsByCollection;

const DELETE_BATCH_SIZE = 500;

export const adminApp = initializeApp();
export const database = getFirestore(adminApp);

/** Returns a top-level collection, or a subcollection of `parent`. */
export function getCollection<Name extends CollectionName>(
  name: Name,
  parent?: DocumentReference,
): CollectionReference<DocumentsByCollection[Name]> {
  const collection = (parent ?? database).collection(COLLECTIONS[name]);
  return collection as CollectionReference<DocumentsByCollection[Name]>;
}

export function getCollectionGroup<Name extends CollectionName>(
  name: Name,
): Query<DocumentsByCollection[Name]> {
  const query: Query = database.collectionGroup(COLLECTIONS[name]);
  return query as Query<DocumentsByCollection[Name]>;
}

export async function deleteQueryResults(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
    const batch = database.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === DELETE_BATCH_SIZE);
}
