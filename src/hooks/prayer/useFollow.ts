import { useMarkSeen } from '@/hooks/network/useMarkSeen';
import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import { useServerAction } from '@/hooks/network/useServerAction';
import type { PrayerRequest } from '@/lib/network/records';
import { isUnseen } from '@/lib/network/unseen';
import { markUpdatesSeen, setFollowing, watchFollow } from '@/repository/firestore/follows';

type FollowState = { isFollowing: boolean; isPending: boolean; toggleFollow(): void };

/** Also clears the request's mark of an unseen update while it is on screen. */
export function useFollow({ id, lastUpdateAt }: PrayerRequest): FollowState {
  const { data: follow } = useMemberQuery(['request', id, 'follow'], (scope) => watchFollow(scope, id));
  const { runAction, isPending } = useServerAction((clients, isFollowing: boolean) =>
    setFollowing(clients, id, isFollowing),
  );

  const hasUnseenUpdate = follow && isUnseen(lastUpdateAt, follow.seenAt);
  useMarkSeen(hasUnseenUpdate ? lastUpdateAt : null, (scope) => markUpdatesSeen(scope, id));

  return { isFollowing: Boolean(follow), isPending, toggleFollow: () => runAction(!follow) };
}
