import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { ModeTile } from '@/components/games/ModeTile';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TileGrid } from '@/components/ui/Tile';
import { gameStrings } from '@/constants/strings/games';
import { GAME_MODES } from '@/lib/games/game';
import { calculateTotalCoins } from '@/lib/games/score';
import { gameProgressStore } from '@/store/games/progress';
import { useStoredEntries } from '@/store/persistence';

export function GamesScreen(): ReactElement {
  const progressByMode = useStoredEntries(gameProgressStore);
  const coins = Object.values(progressByMode).reduce(
    (sum, { bestScores }) => sum + calculateTotalCoins(bestScores),
    0,
  );
  return (
    <ScrollScreen title={gameStrings.title}>
      <Card alignItems="center" gap={0} backgroundColor="sandFill" borderColor="sandBorder">
        <Icon icon={Coins} size={40} color="warning" />
        <AppText variant="small" color="secondaryText">
          {gameStrings.balance}
        </AppText>
        <AppText testID="coin-balance" variant="title">
          {gameStrings.formatCoins(coins)}
        </AppText>
      </Card>
      <TileGrid>
        {GAME_MODES.map((mode) => (
          <ModeTile key={mode} mode={mode} />
        ))}
      </TileGrid>
      <AppText variant="small" color="mutedText" isCentered>
        {gameStrings.rules}
      </AppText>
    </ScrollScreen>
  );
}
