import { XStack, YStack } from '@tamagui/stacks';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TILE_TONES, type TileTone } from '@/constants/palettes';
import { circlesStrings } from '@/constants/strings/circles';
import type { Circle } from '@/lib/network/records';

/** Derived from the id, so a circle has the same colour in every list and on every phone. */
function getCircleTone(circleId: string): TileTone {
  const codeSum = [...circleId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TILE_TONES[codeSum % TILE_TONES.length];
}

export function CircleCover({ circle, isUnread }: { circle: Circle; isUnread?: boolean }): ReactElement {
  const tone = getCircleTone(circle.id);
  return (
    <YStack
      minHeight={96}
      padding={14}
      justifyContent="flex-end"
      borderRadius="medium"
      backgroundColor={`${tone}Fill`}
      overflow="hidden"
    >
      <XStack position="absolute" top={12} left={14} right={14} justifyContent="flex-end" opacity={0.22}>
        <Icon icon={Users} size={72} color={`${tone}Border`} />
      </XStack>
      <AppText variant="heading">{circle.name}</AppText>
      <XStack flexWrap="wrap" columnGap={8} alignItems="center">
        <XStack maxWidth="100%" gap={6} alignItems="center">
          <Icon icon={circle.visibility === 'private' ? Lock : Globe} size={14} />
          <AppText variant="small" color="secondaryText" style={{ flexShrink: 1 }}>
            {circlesStrings.visibilities[circle.visibility]}،{' '}
            {circlesStrings.formatMemberCount(circle.memberCount)}
          </AppText>
        </XStack>
        {isUnread && <Badge tone="primary" label={circlesStrings.unread} />}
      </XStack>
    </YStack>
  );
}
