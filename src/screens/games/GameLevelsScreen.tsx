import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LevelCell } from '@/components/games/LevelCell';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Grid } from '@/components/ui/GridCell';
import { QueryState } from '@/components/ui/QueryState';
import { gameStrings } from '@/constants/strings/games';
import { useGameLevels } from '@/hooks/games/useGameLevels';
import { GAME_MODES, type GameMode } from '@/lib/games/game';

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
          <Grid>
            {levels.map((_, index) => (
              <LevelCell key={index} mode={mode} level={index + 1} />
            ))}
          </Grid>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
