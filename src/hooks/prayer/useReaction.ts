import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import { useServerAction } from '@/hooks/network/useServerAction';
import { moveReaction } from '@/lib/network/reactionCounts';
import type { ReactionEmoji } from '@/lib/prayer/inputs';
import { setReaction, watchOwnReaction } from '@/repository/firestore/requests';
import { shallow } from 'zustand/shallow';
import { useRequest } from './useRequest';

type Reaction = { ownEmoji: ReactionEmoji | null; toggleReaction(emoji: ReactionEmoji): void };

/** The choice and the counts change at once, and change back if the server refuses. */
export function useReaction(requestId: string): Reaction {
  const request = useRequest(requestId);
  const reaction = useMemberQuery(['request', requestId, 'reaction'], (scope) =>
    watchOwnReaction(scope, requestId),
  );
  const ownEmoji = reaction.data ?? null;

  /** Returns the function that undoes the change. */
  function applyOptimistically(emoji: ReactionEmoji | null): () => void {
    if (!request.data || reaction.data === undefined) return () => {};
    const previousCounts = request.data.reactionCounts;
    const nextCounts = moveReaction(previousCounts, ownEmoji, emoji);
    reaction.setData(() => emoji);
    request.setData((data) => data && { ...data, reactionCounts: nextCounts });

    return () => {
      reaction.setData(() => ownEmoji);

      // Counts that the server has delivered meanwhile are already right.
      request.setData((data) =>
        data && shallow(data.reactionCounts, nextCounts) ? { ...data, reactionCounts: previousCounts } : data,
      );
    };
  }

  const { runAction } = useServerAction((clients, emoji: ReactionEmoji | null) => {
    const rollBack = applyOptimistically(emoji);
    return setReaction(clients, requestId, emoji).catch((error: unknown) => {
      rollBack();
      throw error;
    });
  });

  return { ownEmoji, toggleReaction: (emoji) => runAction(emoji === ownEmoji ? null : emoji) };
}
