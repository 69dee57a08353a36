import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { placeStrings } from '@/constants/strings/places';
import type { ViewSize } from '@/lib/places/camera';
import type { MappedPlace } from '@/repository/places';
import { MapSurface } from './MapSurface';

/** Fills its parent. A new size frames the place afresh. */
export function PlaceMap(props: MappedPlace): ReactElement {
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });

  // A screen that another one covers may report an empty layout.
  function updateSize({ width, height }: ViewSize): void {
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <Card flex={1} padding={0} overflow="hidden" borderColor="sandBorder" backgroundColor="sandFill">
      <View
        role="group"
        aria-label={placeStrings.formatMapLabel(props.place.name)}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}
      >
        {size.width > 0 && <MapSurface key={`${size.width} ${size.height}`} {...props} size={size} />}
      </View>
    </Card>
  );
}
