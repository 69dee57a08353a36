import { type Dispatch, useEffect, useReducer, useState } from 'react';
import type { GameItem, GameMode } from '@/lib/games/game';
import {
  countCorrectResponses,
  countResponses,
  createRound,
  reduceRound,
  type Round,
  type RoundAction,
} from '@/lib/games/round';
import { saveScore, useBestScores } from '@/store/games/progress';

type RoundState = {
  round: Round;
  dispatch: Dispatch<RoundAction>;
  /** The level's best score before this round. */
  previousBestScore: number;
  isInProgress: boolean;
};

/** Saves the score with the last response, so that leaving before the results loses nothing. */
export function useRound(mode: GameMode, level: number, levelItems: GameItem[]): RoundState {
  const [round, dispatch] = useReducer(reduceRound, levelItems, (items) => createRound(mode, items));
  const [previousBestScore] = useState(useBestScores(mode)[level] ?? 0);
  const responseCount = countResponses(round);
  const finalScore = responseCount === round.items.length ? countCorrectResponses(round) : null;

  useEffect(() => {
    if (finalScore !== null) saveScore(mode, level, finalScore);
  }, [mode, level, finalScore]);

  return { round, dispatch, previousBestScore, isInProgress: responseCount > 0 && finalScore === null };
}
