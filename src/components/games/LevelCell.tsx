import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { gameStrings } from '@/constants/strings/games';
import type { GameMode } from '@/lib/games/game';
import { type BestScores, isLevelUnlocked, PASSING_SCORE } from '@/lib/games/score';
import { formatDigits } from '@/lib/text/digits';
import { useBestScores } from '@/store/games/progress';

const LEVEL_STYLES = {
  locked: { icon: Lock, fill: 'card', border: 'controlBorder' },
  unlocked: { icon: LockOpen, fill: 'selected', border: 'primary' },
  passed: { icon: Trophy, fill: 'mintFill', border: 'mintBorder' },
} as const;

function getLevelState(bestScores: BestScores, level: number): keyof typeof LEVEL_STYLES {
  if (!isLevelUnlocked(bestScores, level)) return 'locked';
  return bestScores[level] >= PASSING_SCORE ? 'passed' : 'unlocked';
}

export function LevelCell({ mode, level }: { mode: GameMode; level: number }): ReactElement {
  const navigation = useNavigation();
  const bestScores = useBestScores(mode);
  const state = getLevelState(bestScores, level);
  const { icon, fill, border } = LEVEL_STYLES[state];
  const unplayedCaption = state === 'locked' ? gameStrings.locked : gameStrings.play;
  const caption = level in bestScores ? gameStrings.formatScore(bestScores[level]) : unplayedCaption;

  return (
    <Touchable
      label={`${gameStrings.formatLevel(level)}، ${caption}`}
      disabled={state === 'locked'}
      onPress={() => navigation.navigate('Game', { mode, level: String(level) })}
      style={{ width: '33.33%', padding: 4 }}
    >
      <Card
        flexGrow={1}
        paddingHorizontal={4}
        paddingVertical={12}
        gap={0}
        alignItems="center"
        backgroundColor={fill}
        borderColor={border}
      >
        <Icon icon={icon} color="text" />
        <AppText variant="title">{formatDigits(level)}</AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {caption}
        </AppText>
      </Card>
    </Touchable>
  );
}
