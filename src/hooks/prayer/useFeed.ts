import { type PagedQuery, usePagedQuery } from '@/hooks/network/usePagedQuery';
import type { FeedItem } from '@/lib/network/records';
import {
  watchCircleFeed,
  watchFollowingFeed,
  watchJoinedCirclesFeed,
  watchOwnFeed,
  watchPublicFeed,
} from '@/repository/firestore/feeds';
import { useWithoutBlockedAuthors } from './useBlockedUsers';

export type FeedName = 'all' | 'circles' | 'following' | 'own';

const MEMBER_FEED_WATCHERS = {
  circles: watchJoinedCirclesFeed,
  following: watchFollowingFeed,
  own: watchOwnFeed,
};

export function useFeed(name: FeedName): PagedQuery<FeedItem> {
  const feed = usePagedQuery(
    ['feed', name],
    (firestore, cursors, uid) => {
      if (name === 'all') return watchPublicFeed(firestore, cursors);
      return uid === null ? null : MEMBER_FEED_WATCHERS[name]({ firestore, uid }, cursors);
    },
    { isPersisted: true },
  );
  return useWithoutBlockedAuthors(feed);
}

export function useCircleFeed(circleId: string): PagedQuery<FeedItem> {
  const feed = usePagedQuery(
    ['feed', 'circle', circleId],
    (firestore, cursors) => watchCircleFeed(firestore, circleId, cursors),
    { isPersisted: true },
  );
  return useWithoutBlockedAuthors(feed);
}
