import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { SCREEN_MARGIN } from '@/constants/layout';

/** Holds the search field and filters that stay above a list. */
export const ListControls = styled(YStack, { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6, gap: 6 });
