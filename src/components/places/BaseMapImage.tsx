import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useMapImage } from '@/hooks/places/useMapImage';
import type { BaseMap } from '@/lib/places/baseMaps';
import type { MapCamera } from '@/lib/places/camera';
import { MapAnchor } from './MapAnchor';

type BaseMapImageProps = { baseMap: BaseMap; camera: SharedValue<MapCamera> };

/** The width at which the image is laid out before the camera scales it. */
const LAYOUT_WIDTH = 1024;

const FADE_DURATION_MS = 150;

export function BaseMapImage({ baseMap, camera }: BaseMapImageProps): ReactElement {
  const uri = useMapImage(baseMap.id);
  const { minX, minY, maxX, maxY } = baseMap.bounds;
  const layoutScale = LAYOUT_WIDTH / (maxX - minX);
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: camera.get().scale / layoutScale }] }));

  return (
    <MapAnchor x={(minX + maxX) / 2} y={(minY + maxY) / 2} camera={camera}>
      <Animated.View
        testID={`base-map-${baseMap.id}`}
        aria-hidden
        style={[{ pointerEvents: 'none' }, zoomStyle]}
      >
        <Image
          source={uri}
          contentFit="fill"
          cachePolicy="memory"
          allowDownscaling={false}
          transition={FADE_DURATION_MS}
          style={{ width: LAYOUT_WIDTH, height: (maxY - minY) * layoutScale }}
        />
      </Animated.View>
    </MapAnchor>
  );
}
