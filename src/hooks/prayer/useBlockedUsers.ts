import type { LiveQuery } from '@/hooks/network/useLiveQuery';
import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import type { PagedQuery } from '@/hooks/network/usePagedQuery';
import type { BlockedUser } from '@/lib/network/records';
import type { AuthorIdentity } from '@/lib/prayer/documents';
import { watchBlockedUsers } from '@/repository/firestore/account';
import { useUid } from '@/store/network/session';

export function useBlockedUsers(): LiveQuery<BlockedUser[]> {
  return useMemberQuery(['blockedUsers'], watchBlockedUsers, { isPersisted: true });
}

/** Filters only named content. Hiding an anonymous request would reveal who wrote it. */
export function useWithoutBlockedAuthors<T extends AuthorIdentity>(query: PagedQuery<T>): PagedQuery<T> {
  const uid = useUid();
  const blockedUsers = useBlockedUsers();
  if (uid === null) return query;
  if (!blockedUsers.data)
    return { ...query, data: undefined, error: query.error ?? blockedUsers.error, hasNextPage: false };

  const blockedUids = new Set<string | undefined>(blockedUsers.data.map(({ id }) => id));
  return { ...query, data: query.data?.filter(({ authorUid }) => !blockedUids.has(authorUid)) };
}
