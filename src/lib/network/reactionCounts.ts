import type { ReactionEmoji } from '../prayer/inputs';

export type ReactionCounts = Record<ReactionEmoji, number>;

/** Returns the counts after one member's reaction changes. Null stands for no reaction. */
export function moveReaction(
  counts: ReactionCounts,
  previousEmoji: ReactionEmoji | null,
  nextEmoji: ReactionEmoji | null,
): ReactionCounts {
  const nextCounts = { ...counts };
  if (previousEmoji) nextCounts[previousEmoji] = Math.max(nextCounts[previousEmoji] - 1, 0);
  if (nextEmoji) nextCounts[nextEmoji] += 1;
  return nextCounts;
}
