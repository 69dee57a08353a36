import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import type { TileTone } from '@/constants/palettes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TILE_MARGIN = 6;

export const TileGrid = styled(XStack, { flexWrap: 'wrap', margin: -TILE_MARGIN });

type TileProps = { title: string; subtitle?: string; icon?: LucideIcon; tone: TileTone; onPress(): void };

/** A child of `TileGrid`: half a row wide, or a whole row when the system text is large. */
export function Tile({ title, subtitle, icon, tone, onPress }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={subtitle ? `${title}، ${subtitle}` : title}
      onPress={() => onPress()}
      style={{ width: fontScale > COMPACT_MAX_FONT_SCALE ? '100%' : '50%', padding: TILE_MARGIN }}
    >
      <Card
        flexGrow={1}
        minHeight={100}
        padding={14}
        justifyContent="space-between"
        borderColor={`${tone}Border`}
        backgroundColor={`${tone}Fill`}
      >
        {icon && <Icon icon={icon} size={26} color="text" />}
        <YStack>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </YStack>
      </Card>
    </Touchable>
  );
}
