import type { GameLevels, GameMode } from '@/lib/games/game';
import type { PackReader } from '@/services/packReader';

export function readGameLevels(packReader: PackReader, mode: GameMode): Promise<GameLevels> {
  return packReader.readJson('games', mode);
}
