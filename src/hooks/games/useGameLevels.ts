import type { UseQueryResult } from '@tanstack/react-query';
import type { GameLevels, GameMode } from '@/lib/games/game';
import { readGameLevels } from '@/repository/games';
import { usePackQuery } from '../usePackQuery';

export function useGameLevels(mode: GameMode): UseQueryResult<GameLevels> {
  return usePackQuery(['gameLevels', mode], (packReader) => readGameLevels(packReader, mode));
}
