import { GameLevelsScreen } from '@/screens/games/GameLevelsScreen';
import { GameScreen } from '@/screens/games/GameScreen';
import { GamesScreen } from '@/screens/games/GamesScreen';

export const gamesRoutes = {
  Games: { screen: GamesScreen, linking: 'games' },
  GameLevels: { screen: GameLevelsScreen, linking: 'games/:mode' },
  Game: { screen: GameScreen, linking: 'games/:mode/:level' },
};
