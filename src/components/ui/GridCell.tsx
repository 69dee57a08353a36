import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { Touchable } from './Touchable';

const CELL_MARGIN = 3;

export const Grid = styled(XStack, { flexWrap: 'wrap', margin: -CELL_MARGIN });

type GridCellProps = {
  label: string;
  columnCount: number;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
};

/** One choice among the children of `Grid`. */
export function GridCell({ label, columnCount, isSelected, onPress, children }: GridCellProps): ReactElement {
  // Rounded down, because cells that add up to slightly over 100% wrap one column early.
  const widthPercentage = Math.floor(10_000 / columnCount) / 100;
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={{ width: `${widthPercentage}%`, padding: CELL_MARGIN }}
    >
      <YStack
        flexGrow={1}
        minHeight={MIN_TOUCH_SIZE - CELL_MARGIN}
        justifyContent="center"
        borderWidth={1}
        borderRadius="medium"
        borderColor={isSelected ? 'primary' : 'border'}
        backgroundColor={isSelected ? 'selected' : 'card'}
      >
        {children}
      </YStack>
    </Touchable>
  );
}
