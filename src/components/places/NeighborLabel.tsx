import { YStack } from '@tamagui/stacks';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { ColorToken } from '@/constants/palettes';
import { useOpenEntity } from '@/hooks/entities/useOpenEntity';
import { useThemeColors } from '@/hooks/useThemeColors';
import { DOT_SIZE, LABEL_FONT_SIZE, LABEL_HEIGHT, type MapLabel } from '@/lib/places/labelLayout';
import type { PlaceKind } from '@/lib/places/place';

const TEXT_COLORS: Partial<Record<PlaceKind, ColorToken>> = { region: 'journalRule', water: 'secondaryText' };

/** Its centre is the place. The text keeps its size, because `layOutLabels` has reserved that much room. */
export function NeighborLabel({ place, width, textOffsetY }: MapLabel): ReactElement {
  const openPlace = useOpenEntity('places');
  const colors = useThemeColors();
  return (
    <Touchable
      label={place.name}
      onPress={() => openPlace(place.id)}
      style={{ width, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }}
    >
      {textOffsetY !== 0 && <PlaceDot kind={place.kind} />}
      <AppText
        testID="map-label"
        variant="label"
        color={TEXT_COLORS[place.kind]}
        isCentered
        maxFontSizeMultiplier={1}
        style={{
          position: 'absolute',
          width,
          fontSize: LABEL_FONT_SIZE,
          lineHeight: LABEL_HEIGHT,
          textShadowColor: colors.sandFill,
          textShadowOffset: { width: 0, height: 0 },
          textShadowRadius: 3,
          transform: [{ translateY: textOffsetY }],
        }}
      >
        {place.name}
      </AppText>
    </Touchable>
  );
}

function PlaceDot({ kind }: { kind: PlaceKind }): ReactElement {
  if (kind === 'mountain') return <Icon icon={Triangle} size={DOT_SIZE + 2} isFilled />;
  return (
    <YStack
      width={DOT_SIZE}
      height={DOT_SIZE}
      borderWidth={1.5}
      borderRadius="pill"
      borderColor="secondaryText"
      backgroundColor="card"
    />
  );
}
