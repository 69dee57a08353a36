import { collection, type Firestore, query, type QueryConstraint, where } from 'firebase/firestore';
import { COLLECTIONS } from '@/lib/backend/collections';
import { MAX_CIRCLES_PER_QUERY } from '@/lib/circles/inputs';
import { combineSources, type LiveSource, mapSource, switchSource } from '@/lib/network/liveSource';
import type { PagedList } from '@/lib/network/paging';
import type { FeedItem } from '@/lib/network/records';
import { isUnseen } from '@/lib/network/unseen';
import {
  type FollowDocument,
  type PrayerRequestDocument,
  type RequestAuthorDocument,
  VISIBLE_REQUEST_STATUSES,
} from '@/lib/prayer/documents';
import { getUserCollection, type UserScope } from './account';
import { watchJoinedCircles } from './circles';
import { watchNewestFirst } from './pagedQueries';
import { watchRequest } from './requests';

type FeedSource = LiveSource<PagedList<FeedItem>>;

/** Runs one query for each of `filters` and merges the results. */
function watchVisibleRequests(
  firestore: Firestore,
  filters: QueryConstraint[],
  cursors: number[],
): FeedSource {
  const requests = collection(firestore, COLLECTIONS.prayerRequests);
  const queries = filters.map((filter) =>
    query(requests, filter, where('status', 'in', VISIBLE_REQUEST_STATUSES)),
  );
  return watchNewestFirst<PrayerRequestDocument>(queries, 'createdAt', cursors);
}

/** Each request has its own listener, because one hidden request would make the rules refuse a whole query. */
function combineRequests(sources: LiveSource<FeedItem | null>[], nextCursor: number | null): FeedSource {
  return mapSource(combineSources(sources), (requests) => ({
    items: requests.filter((request) => request !== null),
    nextCursor,
  }));
}

function createCircleFilters(circleIds: string[]): QueryConstraint[] {
  const filters: QueryConstraint[] = [];
  for (let startIndex = 0; startIndex < circleIds.length; startIndex += MAX_CIRCLES_PER_QUERY) {
    filters.push(where('circleId', 'in', circleIds.slice(startIndex, startIndex + MAX_CIRCLES_PER_QUERY)));
  }
  return filters;
}

export function watchPublicFeed(firestore: Firestore, cursors: number[]): FeedSource {
  return watchVisibleRequests(firestore, [where('isPublic', '==', true)], cursors);
}

export function watchCircleFeed(firestore: Firestore, circleId: string, cursors: number[]): FeedSource {
  return watchVisibleRequests(firestore, [where('circleId', '==', circleId)], cursors);
}

export function watchJoinedCirclesFeed(scope: UserScope, cursors: number[]): FeedSource {
  return switchSource(watchJoinedCircles(scope), (circles) => {
    const filters = createCircleFilters(circles.map(({ id }) => id));
    return mapSource(watchVisibleRequests(scope.firestore, filters, cursors), ({ items, nextCursor }) => ({
      items: items.map((item) => ({
        ...item,
        circleName: circles.find(({ id }) => id === item.circleId)?.name,
      })),
      nextCursor,
    }));
  });
}

export function watchFollowingFeed(scope: UserScope, cursors: number[]): FeedSource {
  const follows = watchNewestFirst<FollowDocument>(
    [getUserCollection(scope, 'follows')],
    'createdAt',
    cursors,
  );
  return switchSource(follows, ({ items, nextCursor }) => {
    const sources = items.map(({ id, seenAt }) =>
      mapSource(
        watchRequest(scope.firestore, id),
        (request) => request && { ...request, hasUnseenUpdate: isUnseen(request.lastUpdateAt, seenAt) },
      ),
    );
    return combineRequests(sources, nextCursor);
  });
}

/** Includes the user's anonymous and hidden requests. */
export function watchOwnFeed({ firestore, uid }: UserScope, cursors: number[]): FeedSource {
  const authors = query(
    collection(firestore, COLLECTIONS.prayerRequestAuthors),
    where('authorUid', '==', uid),
  );
  return switchSource(
    watchNewestFirst<RequestAuthorDocument>([authors], 'createdAt', cursors),
    ({ items, nextCursor }) => {
      const sources = items.map(({ id }) => watchRequest(firestore, id));
      return combineRequests(sources, nextCursor);
    },
  );
}
