import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { gameStrings } from '@/constants/strings/games';
import { useRound } from '@/hooks/games/useRound';
import type { GameLevels, GameMode } from '@/lib/games/game';
import { countResponses, MATCH_BOARD_SIZE } from '@/lib/games/round';
import { AnswerFeedback } from './AnswerFeedback';
import { ChoiceBoard } from './ChoiceBoard';
import { LeaveGuard } from './LeaveGuard';
import { MatchBoard } from './MatchBoard';
import { RoundResults } from './RoundResults';
import { ScrambleBoard } from './ScrambleBoard';

const BOARDS = { mcq: ChoiceBoard, fill: ChoiceBoard, match: MatchBoard, scramble: ScrambleBoard };

type RoundPlayerProps = {
  mode: GameMode;
  level: number;
  levels: GameLevels;
  onPlayLevel(level: number): void;
};

export function RoundPlayer({ mode, level, levels, onPlayLevel }: RoundPlayerProps): ReactElement {
  const { round, dispatch, previousBestScore, isInProgress } = useRound(mode, level, levels[level - 1]);
  const title = gameStrings.formatLevel(level);
  const itemIndex = round.currentIndex;
  if (itemIndex === null) {
    return (
      <ScrollScreen title={title}>
        <RoundResults
          round={round}
          level={level}
          hasNextLevel={level < levels.length}
          previousBestScore={previousBestScore}
          onPlayLevel={onPlayLevel}
        />
      </ScrollScreen>
    );
  }

  const Board = BOARDS[mode];
  const boardIndex = mode === 'match' ? Math.floor(itemIndex / MATCH_BOARD_SIZE) : itemIndex;
  const response = round.responses[itemIndex];
  const responseCount = countResponses(round);
  const feedback = response !== undefined && (
    <AnswerFeedback
      item={round.items[itemIndex]}
      response={response}
      onNext={() => dispatch({ type: 'advance' })}
    />
  );

  return (
    <Screen title={title} footer={feedback}>
      <ScrollBody key={boardIndex}>
        <ProgressBar label={gameStrings.progress} fraction={responseCount / round.items.length} />
        <XStack gap={8}>
          <AppText variant="small" color="mutedText" style={{ flex: 1 }}>
            {gameStrings.modes[mode].instruction}
          </AppText>
          <AppText variant="label" color="primary">
            {gameStrings.formatScore(feedback ? responseCount : responseCount + 1)}
          </AppText>
        </XStack>
        <Board round={round} itemIndex={itemIndex} dispatch={dispatch} />
      </ScrollBody>
      {isInProgress && <LeaveGuard />}
    </Screen>
  );
}
