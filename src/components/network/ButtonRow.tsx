import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

/** Buttons that share a row, and take a row each when their labels need it. */
export function ButtonRow({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <XStack flexWrap="wrap" gap={8}>
      {children.map((button, index) => (
        <YStack key={index} flexGrow={1} maxWidth="100%">
          {button}
        </YStack>
      ))}
    </XStack>
  );
}
