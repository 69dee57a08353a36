import { z } from 'zod';
import { type GameMode, ITEMS_PER_LEVEL } from '@/lib/games/game';
import { type BestScores, recordScore } from '@/lib/games/score';
import { createCollectionStore, useStoredEntry } from '../persistence';

const NO_SCORES: BestScores = {};

/** Keyed by mode. The highest level and the coins are derived from the best scores. */
export const gameProgressStore = createCollectionStore({
  name: 'gameProgress',
  version: 1,
  schema: z.object({ bestScores: z.record(z.string().regex(/^\d+$/), z.int().min(0).max(ITEMS_PER_LEVEL)) }),
  isBackedUp: true,
});

export function useBestScores(mode: GameMode): BestScores {
  return useStoredEntry(gameProgressStore, mode)?.bestScores ?? NO_SCORES;
}

export function saveScore(mode: GameMode, level: number, correctCount: number): void {
  const bestScores = gameProgressStore.getEntry(mode)?.bestScores ?? NO_SCORES;
  gameProgressStore.setEntry(mode, { bestScores: recordScore(bestScores, level, correctCount) });
}
