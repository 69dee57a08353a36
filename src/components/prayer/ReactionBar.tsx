import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { prayerStrings } from '@/constants/strings/prayer';
import { useReaction } from '@/hooks/prayer/useReaction';
import type { PrayerRequest } from '@/lib/network/records';
import { REACTION_EMOJIS } from '@/lib/prayer/inputs';
import { formatNumber } from '@/lib/text/digits';

export function ReactionBar({ request }: { request: PrayerRequest }): ReactElement {
  const { ownEmoji, toggleReaction } = useReaction(request.id);
  return (
    <XStack gap={6}>
      {REACTION_EMOJIS.map((emoji) => {
        const count = request.reactionCounts[emoji];
        const isSelected = emoji === ownEmoji;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            label={prayerStrings.formatReactionLabel(emoji, count)}
            onPress={() => toggleReaction(emoji)}
            style={{ flex: 1 }}
          >
            <YStack
              flexGrow={1}
              paddingVertical={6}
              alignItems="center"
              borderWidth={1}
              borderRadius="medium"
              borderColor={isSelected ? 'primary' : 'border'}
              backgroundColor={isSelected ? 'selected' : 'card'}
            >
              <AppText variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {emoji}
              </AppText>
              <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {prayerStrings.reactionNames[emoji]}
              </AppText>
              <AppText variant="label" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {formatNumber(count)}
              </AppText>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
