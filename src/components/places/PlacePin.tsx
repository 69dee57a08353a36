import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { PIN_HEIGHT } from '@/lib/places/labelLayout';

const HEAD_SIZE = 14;

/** Wide enough for the longest name. */
const MAX_WIDTH = 240;

/** A name on a stem. The lower half is empty, which puts the foot of the stem at the centre. */
export function PlacePin({ name }: { name: string }): ReactElement {
  return (
    <YStack
      width={MAX_WIDTH}
      height={2 * PIN_HEIGHT}
      paddingBottom={PIN_HEIGHT - HEAD_SIZE / 2}
      alignItems="center"
    >
      <YStack paddingHorizontal={10} borderRadius="pill" backgroundColor="primary">
        <AppText
          testID="map-pin"
          variant="label"
          color="onPrimary"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
        >
          {name}
        </AppText>
      </YStack>
      <YStack flex={1} width={2} backgroundColor="primary" />
      <YStack
        width={HEAD_SIZE}
        height={HEAD_SIZE}
        borderWidth={2}
        borderRadius="pill"
        borderColor="onPrimary"
        backgroundColor="primary"
      />
    </YStack>
  );
}
