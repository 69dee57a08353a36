import type { LiveSource } from '@/lib/network/liveSource';
import type { UserScope } from '@/repository/firestore/account';
import { type LiveQuery, type LiveQueryOptions, useLiveQuery } from './useLiveQuery';

/** A live query of the signed-in user. A guest's has no data. */
export function useMemberQuery<T>(
  key: unknown[],
  createSource: (scope: UserScope) => LiveSource<T> | null,
  options?: LiveQueryOptions<T>,
): LiveQuery<T> {
  return useLiveQuery(
    key,
    (firestore, uid) => (uid === null ? null : createSource({ firestore, uid })),
    options,
  );
}
