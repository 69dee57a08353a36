import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { Tile } from '@/components/ui/Tile';
import { gameStrings } from '@/constants/strings/games';
import { useGameLevels } from '@/hooks/games/useGameLevels';
import type { GameMode } from '@/lib/games/game';
import { countPassedLevels } from '@/lib/games/score';
import { useBestScores } from '@/store/games/progress';

const MODE_STYLES = {
  mcq: { icon: ListChecks, tone: 'indigo' },
  fill: { icon: Puzzle, tone: 'rose' },
  match: { icon: Link2, tone: 'mint' },
  scramble: { icon: Shuffle, tone: 'orchid' },
} as const;

export function ModeTile({ mode }: { mode: GameMode }): ReactElement {
  const navigation = useNavigation();
  const passedCount = countPassedLevels(useBestScores(mode));
  const { data: levels } = useGameLevels(mode);
  return (
    <Tile
      {...MODE_STYLES[mode]}
      title={gameStrings.modes[mode].title}
      subtitle={levels && gameStrings.formatPassedLevels(passedCount, levels.length)}
      onPress={() => navigation.navigate('GameLevels', { mode })}
    />
  );
}
