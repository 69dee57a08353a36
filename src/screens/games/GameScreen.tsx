import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { RoundPlayer } from '@/components/games/RoundPlayer';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { gameStrings } from '@/constants/strings/games';
import { useGameLevels } from '@/hooks/games/useGameLevels';
import { GAME_MODES, type GameMode } from '@/lib/games/game';
import { isLevelUnlocked } from '@/lib/games/score';
import { useBestScores } from '@/store/games/progress';

export function GameScreen({ route }: StaticScreenProps<{ mode: string; level: string }>): ReactElement {
  const mode = GAME_MODES.find((name) => name === route.params.mode);
  return mode ? <GameSession mode={mode} initialLevel={Number(route.params.level)} /> : <NotFoundScreen />;
}

function GameSession({ mode, initialLevel }: { mode: GameMode; initialLevel: number }): ReactElement {
  const query = useGameLevels(mode);
  const bestScores = useBestScores(mode);
  const [{ level, roundCount }, setSession] = useState({ level: initialLevel, roundCount: 0 });
  const levels = query.data;
  if (levels && !levels[level - 1]) return <NotFoundScreen />;

  if (!levels || !isLevelUnlocked(bestScores, level)) {
    return (
      <ScrollScreen title={gameStrings.modes[mode].title}>
        <QueryState query={query}>
          {() => (
            <MessageState icon={Lock} title={gameStrings.lockedLevel} hint={gameStrings.lockedLevelHint} />
          )}
        </QueryState>
      </ScrollScreen>
    );
  }

  return (
    <RoundPlayer
      key={roundCount}
      mode={mode}
      level={level}
      levels={levels}
      onPlayLevel={(nextLevel) => setSession({ level: nextLevel, roundCount: roundCount + 1 })}
    />
  );
}
