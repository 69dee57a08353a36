export const PASSING_SCORE = 7;

/** The best score of each level that was played, by level number. */
export type BestScores = Record<string, number>;

type LevelResult = { level: number; correctCount: number; bestScore?: number };

/** A replay earns only its improvement over `bestScore`. */
export function calculateCoins({ level, correctCount, bestScore = 0 }: LevelResult): number {
  return Math.max(0, correctCount - bestScore) * level;
}

/** Coins are never spent, so the total follows from the best scores. */
export function calculateTotalCoins(bestScores: BestScores): number {
  return Object.entries(bestScores).reduce(
    (sum, [level, correctCount]) => sum + calculateCoins({ level: Number(level), correctCount }),
    0,
  );
}

export function recordScore(bestScores: BestScores, level: number, correctCount: number): BestScores {
  return { ...bestScores, [level]: Math.max(bestScores[level] ?? 0, correctCount) };
}

export function countPassedLevels(bestScores: BestScores): number {
  let passedCount = 0;
  while (bestScores[passedCount + 1] >= PASSING_SCORE) passedCount++;
  return passedCount;
}

export function isLevelUnlocked(bestScores: BestScores, level: number): boolean {
  return level <= countPassedLevels(bestScores) + 1;
}
