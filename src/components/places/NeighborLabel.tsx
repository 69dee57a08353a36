import { YStack } from '@tamagui/stacks';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/palettes';
import { useOpenEntity } from '@/hooks/entities/useOpenEntity';
import { useThemeColors } from '@/hooks/useThemeColors';
import { DOT_SIZE, LABEL_FONT_SIZE, LABEL_HEIGHT, type MapLabel } from '@/lib/places/labelLayout';
import type { PlaceKind } from '@/lib/places/place';

const TEXT_COLORS: Partial<Record<PlaceKind, ColorToken>> = { region: 'journalRule', water: 'secondaryText' };

/**
 * The margin opposite the text keeps the dot at the centre, without covering a neighbour's label.
 * The text ignores the system size, because `layOutLabels` has reserved only this much room.
 */
export function NeighborLabel({ place, width, textOffsetY }: MapLabel): ReactElement {
  const openPlace = useOpenEntity('places');
  const colors = useThemeColors();
  return (
    <Touchable
      label={place.name}
      onPress={() => openPlace(place.id)}
      hitSlop={DOT_SIZE}
      style={[
        { alignItems: 'center' },
        textOffsetY > 0 && { marginTop: LABEL_HEIGHT },
        textOffsetY < 0 && { marginBottom: LABEL_HEIGHT, flexDirection: 'column-reverse' },
      ]}
    >
      {textOffsetY !== 0 && <PlaceDot kind={place.kind} />}
      <AppText
        testID="map-label"
        variant="label"
        color={TEXT_COLORS[place.kind]}
        isCentered
        maxFontSizeMultiplier={1}
        style={{
          width,
          fontSize: LABEL_FONT_SIZE,
          lineHeight: LABEL_HEIGHT,
          textShadowColor: colors.sandFill,
          textShadowOffset: { width: 0, height: 0 },
          textShadowRadius: 3,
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
