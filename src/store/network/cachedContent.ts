import type { QueryClient } from '@tanstack/react-query';
import type { PagedList } from '@/lib/network/paging';
import type { Circle, FeedItem, PrayerRequest } from '@/lib/network/records';
import { getServerQueryKey } from './queryCache';

export function findCachedRequest(
  queryClient: QueryClient,
  uid: string | null,
  requestId: string,
): FeedItem | undefined {
  const feeds = queryClient.getQueriesData<PagedList<FeedItem>>({
    queryKey: getServerQueryKey(uid, ['feed']),
  });
  return feeds.flatMap(([, feed]) => feed?.items ?? []).find(({ id }) => id === requestId);
}

/** Removes the matching requests from every cached feed, including those that have no listener now. */
export function removeFeedItems(
  queryClient: QueryClient,
  uid: string | null,
  shouldRemove: (request: PrayerRequest) => boolean,
): void {
  queryClient.setQueriesData<PagedList<FeedItem>>(
    { queryKey: getServerQueryKey(uid, ['feed']) },
    (feed) => feed && { ...feed, items: feed.items.filter((item) => !shouldRemove(item)) },
  );
}

/** Removes the matching requests with their comments and updates. One on screen is left to its listener. */
function removeOpenedRequests(
  queryClient: QueryClient,
  uid: string | null,
  shouldRemove: (request: PrayerRequest) => boolean,
): void {
  const entries = queryClient.getQueriesData<PrayerRequest | null>({
    queryKey: getServerQueryKey(uid, ['request']),
    predicate: (query) => query.queryKey.at(-1) === 'document' && query.getObserversCount() === 0,
  });
  for (const [, request] of entries) {
    if (request && shouldRemove(request)) {
      queryClient.removeQueries({ queryKey: getServerQueryKey(uid, ['request', request.id]) });
    }
  }
}

/** Erases the membership, and what only a member of the circle could read. */
export function clearCircleCache(queryClient: QueryClient, uid: string | null, circleId: string): void {
  const isPrivateToCircle = (request: PrayerRequest): boolean =>
    request.circleId === circleId && !request.isPublic;
  removeFeedItems(queryClient, uid, isPrivateToCircle);
  removeOpenedRequests(queryClient, uid, isPrivateToCircle);

  queryClient.removeQueries({ queryKey: getServerQueryKey(uid, ['circle', circleId, 'members']) });
  queryClient.setQueryData<Circle | null>(getServerQueryKey(uid, ['circle', circleId]), (circle) =>
    circle?.visibility === 'private' ? null : circle,
  );
  queryClient.setQueryData<Circle[]>(getServerQueryKey(uid, ['joinedCircles']), (circles) =>
    circles?.filter(({ id }) => id !== circleId),
  );
}
