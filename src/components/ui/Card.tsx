import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

export const Card = styled(YStack, {
  padding: 16,
  gap: 8,
  borderWidth: 1,
  borderRadius: 'large',
  borderColor: 'border',
  backgroundColor: 'card',
});
