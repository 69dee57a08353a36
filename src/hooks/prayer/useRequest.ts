import { useQueryClient } from '@tanstack/react-query';
import { type LiveQuery, useLiveQuery } from '@/hooks/network/useLiveQuery';
import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import { type PagedQuery, usePagedQuery } from '@/hooks/network/usePagedQuery';
import type { PrayerRequest, RequestComment, RequestUpdate } from '@/lib/network/records';
import { watchComments, watchIsAuthor, watchRequest, watchUpdates } from '@/repository/firestore/requests';
import { findCachedRequest, removeFeedItems } from '@/store/network/cachedContent';
import { useUid } from '@/store/network/session';
import { useWithoutBlockedAuthors } from './useBlockedUsers';

export type RequestQuery = LiveQuery<PrayerRequest | null>;

/** Starts from a feed's copy, so the request opens at once, and offline too. */
export function useRequest(requestId: string): RequestQuery {
  const queryClient = useQueryClient();
  const uid = useUid();
  const query = useLiveQuery(
    ['request', requestId, 'document'],
    (firestore) => watchRequest(firestore, requestId),
    {
      onData(request) {
        if (!request) removeFeedItems(queryClient, uid, ({ id }) => id === requestId);
      },
    },
  );
  return query.data === undefined
    ? { ...query, data: findCachedRequest(queryClient, uid, requestId) }
    : query;
}

export function useIsAuthor({ id, anonymous, authorUid }: PrayerRequest): boolean {
  const uid = useUid();
  const { data } = useMemberQuery(['request', id, 'isAuthor'], (scope) =>
    anonymous ? watchIsAuthor(scope, id) : null,
  );
  return authorUid === uid || data === true;
}

export function useUpdates(requestId: string): RequestUpdate[] {
  const { data } = useLiveQuery(['request', requestId, 'updates'], (firestore) =>
    watchUpdates(firestore, requestId),
  );
  return data ?? [];
}

export function useComments(requestId: string): PagedQuery<RequestComment> {
  const comments = usePagedQuery(['request', requestId, 'comments'], (firestore, cursors) =>
    watchComments(firestore, requestId, cursors),
  );
  return useWithoutBlockedAuthors(comments);
}
