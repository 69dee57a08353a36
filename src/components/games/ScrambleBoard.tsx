import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { gameStrings } from '@/constants/strings/games';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { BoardProps } from './boardProps';
import { OptionButton } from './OptionButton';

export function ScrambleBoard({ round, itemIndex, dispatch }: BoardProps): ReactElement {
  const { options: words, passageId } = round.items[itemIndex];
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const isAnswered = round.responses[itemIndex] !== undefined;

  function placeWord(wordIndex: number): void {
    setPlacedIndexes((indexes) => [...new Set([...indexes, wordIndex])]);
  }

  function removeWord(wordIndex: number): void {
    if (!isAnswered) setPlacedIndexes((indexes) => indexes.filter((index) => index !== wordIndex));
  }

  return (
    <>
      <Card minHeight={170} backgroundColor="journal">
        <AppText testID="game-prompt" variant="label" color="journalRule">
          {formatReference(parsePassageIdOrThrow(passageId))}
        </AppText>
        <XStack flexWrap="wrap" gap={6}>
          {placedIndexes.map((index) => (
            <OptionButton
              key={index}
              text={words[index]}
              label={gameStrings.formatRemoveWord(words[index])}
              state="selected"
              isCompact
              onPress={() => removeWord(index)}
            />
          ))}
        </XStack>
      </Card>
      {!isAnswered && (
        <>
          <XStack flexWrap="wrap" justifyContent="center" gap={8}>
            {words.map((word, index) => (
              <OptionButton
                key={index}
                text={word}
                state={placedIndexes.includes(index) ? 'disabled' : 'idle'}
                onPress={() => placeWord(index)}
              />
            ))}
          </XStack>
          <Button
            label={gameStrings.checkOrder}
            disabled={placedIndexes.length < words.length}
            onPress={() =>
              dispatch({ type: 'respond', response: placedIndexes.map((index) => words[index]).join(' ') })
            }
          />
        </>
      )}
    </>
  );
}
