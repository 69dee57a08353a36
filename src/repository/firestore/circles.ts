import {
  collection,
  collectionGroup,
  doc,
  type Firestore,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { COLLECTIONS } from '@/lib/backend/collections';
import type { CircleDocument, CircleVisitDocument, MemberDocument } from '@/lib/circles/documents';
import { combineSources, type LiveSource, mapSource, switchSource } from '@/lib/network/liveSource';
import type { PagedList } from '@/lib/network/paging';
import type { Circle, JoinedCircle, Member } from '@/lib/network/records';
import { isUnseen } from '@/lib/network/unseen';
import { watchQuery, watchRestrictedDocument } from '@/services/network/snapshots';
import { getUserCollection, type UserScope } from './account';
import { watchWithGrowingLimit } from './pagedQueries';
import { commitWrite } from './writes';

/** Delivers null for a circle that is deleted, or private to other people. */
export function watchCircle(firestore: Firestore, circleId: string): LiveSource<Circle | null> {
  return watchRestrictedDocument<CircleDocument>(doc(firestore, COLLECTIONS.circles, circleId));
}

export function watchJoinedCircleIds({ firestore, uid }: UserScope): LiveSource<string[]> {
  const memberships = query(collectionGroup(firestore, COLLECTIONS.members), where('uid', '==', uid));
  return mapSource(watchQuery<MemberDocument>(memberships), (members) =>
    members.map(({ circleId }) => circleId),
  );
}

export function watchJoinedCircles(scope: UserScope): LiveSource<Circle[]> {
  return switchSource(watchJoinedCircleIds(scope), (circleIds) => {
    const circles = combineSources(circleIds.map((circleId) => watchCircle(scope.firestore, circleId)));
    return mapSource(circles, (records) => records.filter((circle) => circle !== null));
  });
}

function getLastActivityTime(circle: Circle): number {
  return circle.lastRequestAt ?? circle.createdAt;
}

/** The user's circles with their unread marks, the most recently active first. */
export function watchCircleList(scope: UserScope): LiveSource<JoinedCircle[]> {
  return switchSource(watchQuery<CircleVisitDocument>(getUserCollection(scope, 'circleVisits')), (visits) => {
    const seenTimes = new Map(visits.map(({ id, seenAt }) => [id, seenAt]));
    return mapSource(watchJoinedCircles(scope), (circles) =>
      circles
        .map((circle) => ({ ...circle, isUnread: isUnseen(circle.lastRequestAt, seenTimes.get(circle.id)) }))
        .sort((first, second) => getLastActivityTime(second) - getLastActivityTime(first)),
    );
  });
}

export function watchPublicCircles(firestore: Firestore, cursors: number[]): LiveSource<PagedList<Circle>> {
  const circles = collection(firestore, COLLECTIONS.circles);
  const largestFirst = query(circles, where('visibility', '==', 'public'), orderBy('memberCount', 'desc'));
  return watchWithGrowingLimit<CircleDocument>(largestFirst, cursors);
}

export function watchMembers(
  firestore: Firestore,
  circleId: string,
  cursors: number[],
): LiveSource<PagedList<Member>> {
  const members = collection(firestore, COLLECTIONS.circles, circleId, COLLECTIONS.members);
  return watchWithGrowingLimit<MemberDocument>(query(members, orderBy('joinedAt')), cursors);
}

/** Only the owner of the circle may subscribe. */
export function watchInviteCode({ firestore }: UserScope, circleId: string): LiveSource<string | null> {
  const invites = query(collection(firestore, COLLECTIONS.circleInvites), where('circleId', '==', circleId));
  return mapSource(watchQuery(invites), (records) => records[0]?.id ?? null);
}

export function setCircleText(
  { firestore }: UserScope,
  circleId: string,
  { name, description }: Pick<Circle, 'name' | 'description'>,
): Promise<void> {
  return commitWrite(firestore, (transaction) =>
    transaction.update(doc(firestore, COLLECTIONS.circles, circleId), { name, description }),
  );
}

export function markCircleSeen(scope: UserScope, circleId: string): Promise<void> {
  const reference = doc(getUserCollection(scope, 'circleVisits'), circleId);
  return commitWrite(scope.firestore, (transaction) =>
    transaction.set(reference, { seenAt: serverTimestamp() }),
  );
}
