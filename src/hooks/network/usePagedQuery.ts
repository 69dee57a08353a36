import type { Firestore } from 'firebase/firestore';
import { useState } from 'react';
import type { LiveSource } from '@/lib/network/liveSource';
import type { PagedList } from '@/lib/network/paging';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

export type PagedQuery<T> = Omit<LiveQuery<T[]>, 'setData'> & { hasNextPage: boolean; loadNextPage(): void };

/** A live list in pages. `key` must not change while the component is mounted. */
export function usePagedQuery<T>(
  key: unknown[],
  createSource: (
    firestore: Firestore,
    cursors: number[],
    uid: string | null,
  ) => LiveSource<PagedList<T>> | null,
  { isPersisted = false } = {},
): PagedQuery<T> {
  const [cursors, setCursors] = useState<number[]>([]);
  const { data, error, isOffline, refetch } = useLiveQuery(
    key,
    (firestore, uid) => createSource(firestore, cursors, uid),
    { isPersisted, sourceVersion: cursors },
  );
  const nextCursor = isOffline ? null : (data?.nextCursor ?? null);

  return {
    data: data?.items,
    error,
    isOffline,
    refetch,
    hasNextPage: nextCursor !== null,
    loadNextPage() {
      if (nextCursor !== null && !cursors.includes(nextCursor)) setCursors([...cursors, nextCursor]);
    },
  };
}
