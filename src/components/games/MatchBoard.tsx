import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { MATCH_BOARD_SIZE } from '@/lib/games/round';
import type { BoardProps } from './boardProps';
import { getOptionState, OptionButton, type OptionState } from './OptionButton';

export function MatchBoard({ round, itemIndex, dispatch }: BoardProps): ReactElement {
  const { items, responses } = round;
  const startIndex = itemIndex - (itemIndex % MATCH_BOARD_SIZE);
  const boardIndexes = [...items.keys()].slice(startIndex, startIndex + MATCH_BOARD_SIZE);
  const completedIndexes = boardIndexes.filter(
    (index) => index !== itemIndex && responses[index] !== undefined,
  );
  const usedAnswers = completedIndexes.map((index) => items[index].answer);

  function getPromptState(index: number): OptionState {
    if (index === itemIndex) return 'selected';
    return completedIndexes.includes(index) ? 'disabled' : 'idle';
  }

  return (
    <XStack gap={16}>
      <YStack testID="match-prompts" flex={1} gap={8} justifyContent="space-around">
        {boardIndexes.map((index) => (
          <OptionButton
            key={index}
            text={items[index].prompt}
            state={getPromptState(index)}
            isCompact
            onPress={() => dispatch({ type: 'select', itemIndex: index })}
          />
        ))}
      </YStack>
      <YStack flex={1} gap={8} justifyContent="space-around">
        {items[itemIndex].options.map((option) => (
          <OptionButton
            key={option}
            text={option}
            state={
              usedAnswers.includes(option)
                ? 'disabled'
                : getOptionState(option, items[itemIndex], responses[itemIndex])
            }
            isCompact
            onPress={() => dispatch({ type: 'respond', response: option })}
          />
        ))}
      </YStack>
    </XStack>
  );
}
