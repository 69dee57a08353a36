import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <XStack
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      height={8}
      borderRadius="pill"
      backgroundColor="selected"
      overflow="hidden"
    >
      <XStack width={`${percentage}%`} borderRadius="pill" backgroundColor="primary" />
    </XStack>
  );
}
