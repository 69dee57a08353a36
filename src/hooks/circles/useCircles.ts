import { useQueryClient } from '@tanstack/react-query';
import { type LiveQuery, useLiveQuery } from '@/hooks/network/useLiveQuery';
import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import { type PagedQuery, usePagedQuery } from '@/hooks/network/usePagedQuery';
import type { Circle, JoinedCircle, Member } from '@/lib/network/records';
import {
  watchCircle,
  watchCircleList,
  watchInviteCode,
  watchJoinedCircleIds,
  watchMembers,
  watchPublicCircles,
} from '@/repository/firestore/circles';
import { clearCircleCache } from '@/store/network/cachedContent';
import { useUid } from '@/store/network/session';

export function useCircle(circleId: string | null): LiveQuery<Circle | null> {
  const queryClient = useQueryClient();
  const uid = useUid();
  return useLiveQuery(
    ['circle', circleId],
    (firestore) => (circleId === null ? null : watchCircle(firestore, circleId)),
    {
      isPersisted: true,
      onData(circle, cachedCircle) {
        if (!circle && cachedCircle) clearCircleCache(queryClient, uid, cachedCircle.id);
      },
    },
  );
}

/** Returns a function that clears the cache of each circle that the user has left or was removed from. */
function useLeftCircleCleanup(): (joinedIds: string[], previousIds?: string[]) => void {
  const queryClient = useQueryClient();
  const uid = useUid();
  return (joinedIds, previousIds = []) => {
    const leftIds = previousIds.filter((id) => !joinedIds.includes(id));
    leftIds.forEach((id) => clearCircleCache(queryClient, uid, id));
  };
}

function getCircleIds(circles: Circle[] = []): string[] {
  return circles.map(({ id }) => id);
}

export function useJoinedCircles(): LiveQuery<JoinedCircle[]> {
  const clearLeftCircles = useLeftCircleCleanup();
  return useMemberQuery(['joinedCircles'], watchCircleList, {
    isPersisted: true,
    onData: (circles, cachedCircles) => clearLeftCircles(getCircleIds(circles), getCircleIds(cachedCircles)),
  });
}

export function useJoinedCircleIds(): string[] {
  const { data } = useMemberQuery(['joinedCircleIds'], watchJoinedCircleIds, {
    isPersisted: true,
    onData: useLeftCircleCleanup(),
  });
  return data ?? [];
}

export function usePublicCircles(): PagedQuery<Circle> {
  return usePagedQuery(['publicCircles'], watchPublicCircles, { isPersisted: true });
}

export function useMembers(circleId: string): PagedQuery<Member> {
  return usePagedQuery(['circle', circleId, 'members'], (firestore, cursors) =>
    watchMembers(firestore, circleId, cursors),
  );
}

export function useInviteCode(circleId: string): LiveQuery<string | null> {
  return useMemberQuery(['circle', circleId, 'inviteCode'], (scope) => watchInviteCode(scope, circleId));
}
