import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ReadingText } from '@/components/ui/ReadingText';
import type { BoardProps } from './boardProps';
import { getOptionState, OptionButton } from './OptionButton';

export function ChoiceBoard({ round, itemIndex, dispatch }: BoardProps): ReactElement {
  const item = round.items[itemIndex];
  return (
    <>
      <Card minHeight={120} justifyContent="center" backgroundColor="journal">
        <ReadingText testID="game-prompt" scale={1.1} isCentered>
          {item.prompt}
        </ReadingText>
      </Card>
      {item.options.map((option) => (
        <OptionButton
          key={option}
          text={option}
          state={getOptionState(option, item, round.responses[itemIndex])}
          onPress={() => dispatch({ type: 'respond', response: option })}
        />
      ))}
    </>
  );
}
