import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { gameStrings } from '@/constants/strings/games';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { countCorrectResponses, listMissedItems, type Round } from '@/lib/games/round';
import { calculateCoins, PASSING_SCORE } from '@/lib/games/score';

type RoundResultsProps = {
  round: Round;
  level: number;
  hasNextLevel: boolean;
  previousBestScore: number;
  onPlayLevel(level: number): void;
};

export function RoundResults({
  round,
  level,
  hasNextLevel,
  previousBestScore,
  onPlayLevel,
}: RoundResultsProps): ReactElement {
  const openPassage = useOpenPassage();
  const missedItems = listMissedItems(round);
  const correctCount = countCorrectResponses(round);
  const coins = calculateCoins({ level, correctCount, bestScore: previousBestScore });
  const hasPassed = correctCount >= PASSING_SCORE;
  const hadPassed = previousBestScore >= PASSING_SCORE;
  const canAdvance = hasNextLevel && (hasPassed || hadPassed);

  return (
    <>
      <Card
        alignItems="center"
        paddingVertical={24}
        gap={0}
        backgroundColor="sandFill"
        borderColor="sandBorder"
      >
        <Animated.View entering={ZoomIn}>
          <Icon icon={hasPassed ? Trophy : Sprout} size={56} color="primary" />
        </Animated.View>
        <AppText role="heading" variant="display" color="primary" isCentered>
          {hasPassed ? gameStrings.passed : gameStrings.failed}
        </AppText>
        <AppText testID="game-score" variant="title">
          {gameStrings.formatScore(correctCount)}
        </AppText>
      </Card>
      <Banner
        tone="warning"
        icon={Coins}
        message={coins > 0 ? gameStrings.formatEarnedCoins(coins) : gameStrings.noNewCoins}
      />
      {canAdvance && !hadPassed && (
        <Banner tone="success" icon={LockOpen} message={gameStrings.formatUnlockedLevel(level + 1)} />
      )}
      {!hasPassed && !hadPassed && <Banner tone="info" message={gameStrings.failedHint} />}
      {canAdvance && <Button label={gameStrings.nextLevel} onPress={() => onPlayLevel(level + 1)} />}
      <Button
        label={gameStrings.replay}
        variant={canAdvance ? 'secondary' : 'primary'}
        onPress={() => onPlayLevel(level)}
      />
      {missedItems.length > 0 && (
        <ListGroup title={gameStrings.missedItems}>
          {missedItems.map(({ prompt, answer, passageId }) => {
            const passage = parsePassageIdOrThrow(passageId);
            const subtitle = [prompt, formatReference(passage)].filter(Boolean).join('\n');
            return (
              <ListRow
                key={subtitle}
                icon={BookOpen}
                title={answer}
                subtitle={subtitle}
                onPress={() => openPassage(passage)}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
