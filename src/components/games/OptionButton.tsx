import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ReadingText } from '@/components/ui/ReadingText';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/layout';
import type { GameItem } from '@/lib/games/game';

const STATE_STYLES = {
  idle: { backgroundColor: 'card', borderColor: 'selectedBorder' },
  selected: { backgroundColor: 'selected', borderColor: 'primary' },
  correct: { backgroundColor: 'successFill', borderColor: 'success' },
  incorrect: { backgroundColor: 'errorFill', borderColor: 'error' },
  disabled: { backgroundColor: 'card', borderColor: 'border' },
} as const;

export type OptionState = keyof typeof STATE_STYLES;

export function getOptionState(option: string, item: GameItem, response: string | undefined): OptionState {
  if (response === undefined) return 'idle';
  if (option === item.answer) return 'correct';
  return option === response ? 'incorrect' : 'disabled';
}

type OptionButtonProps = {
  text: string;
  label?: string;
  state: OptionState;
  isCompact?: boolean;
  onPress(): void;
};

export function OptionButton({
  text,
  label = text,
  state,
  isCompact,
  onPress,
}: OptionButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={state === 'disabled'}
      accessibilityState={{ selected: state === 'selected' }}
      onPress={onPress}
    >
      <XStack
        {...STATE_STYLES[state]}
        minHeight={MIN_TOUCH_SIZE}
        minWidth={MIN_TOUCH_SIZE}
        paddingHorizontal={8}
        paddingVertical={isCompact ? 2 : 6}
        alignItems="center"
        justifyContent="center"
        borderWidth={2}
        borderRadius="large"
      >
        {state === 'correct' && <Icon icon={Check} size={18} color="success" />}
        {state === 'incorrect' && <Icon icon={X} size={18} color="error" />}
        <ReadingText
          scale={isCompact ? 0.8 : 1}
          maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
          isCentered
          style={{ flexShrink: 1 }}
        >
          {text}
        </ReadingText>
      </XStack>
    </Touchable>
  );
}
