import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

type PillProps = { text: string; fill: 'sandFill' | 'selected' | 'primary' };

export function Pill({ text, fill }: PillProps): ReactElement {
  return (
    <YStack
      maxWidth="100%"
      paddingHorizontal={12}
      paddingVertical={2}
      borderRadius="large"
      backgroundColor={fill}
    >
      <AppText variant="label" color={fill === 'primary' ? 'onPrimary' : 'text'}>
        {text}
      </AppText>
    </YStack>
  );
}
