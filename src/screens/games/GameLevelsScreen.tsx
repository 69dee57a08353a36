import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { gameStrings } from '@/constants/strings/games';
import { useGameLevels } from '@/hooks/games/useGameLevels';
import { GAME_MODES, type GameMode } from '@/lib/games/game';
import { isLevelUnlocked, PASSING_SCORE } from '@/lib/games/score';
import { useBestScores } from '@/store/games/progress';

export function GameLevelsScreen({ route }: StaticScreenProps<{ mode: string }>): ReactElement {
  const mode = GAME_MODES.find((name) => name === route.params.mode);
  return mode ? <LevelList mode={mode} /> : <NotFoundScreen />;
}

function LevelList({ mode }: { mode: GameMode }): ReactElement {
  const query = useGameLevels(mode);
  return (
    <ScrollScreen title={gameStrings.modes[mode].title}>
      <QueryState query={query}>
        {(levels) => (
          <ListGroup>
            {levels.map((_, index) => (
              <LevelRow key={index} mode={mode} level={index + 1} />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function LevelRow({ mode, level }: { mode: GameMode; level: number }): ReactElement {
  const navigation = useNavigation();
  const bestScores = useBestScores(mode);
  const title = gameStrings.formatLevel(level);
  if (!isLevelUnlocked(bestScores, level))
    return <ListRow icon={Lock} title={title} subtitle={gameStrings.locked} />;

  return (
    <ListRow
      icon={bestScores[level] >= PASSING_SCORE ? CircleCheck : LockOpen}
      title={title}
      subtitle={
        level in bestScores ? gameStrings.formatScore(bestScores[level]) : gameStrings.modes[mode].instruction
      }
      onPress={() => navigation.navigate('Game', { mode, level: String(level) })}
    />
  );
}
