import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getViewOffset, type MapCamera } from '@/lib/places/camera';
import type { MapPoint } from '@/lib/places/place';

type MapAnchorProps = MapPoint & { camera: SharedValue<MapCamera>; children: ReactNode };

const styles = StyleSheet.create({ anchor: { position: 'absolute', pointerEvents: 'box-none' } });

/**
 * Keeps the centre of its children on a map point. Its parent centres it, and it moves by a transform:
 * a right-to-left phone swaps `left` and `right`, which would mirror the map, but leaves transforms alone.
 */
export function MapAnchor({ x, y, camera, children }: MapAnchorProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const offset = getViewOffset({ x, y }, camera.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View testID="map-anchor" style={[styles.anchor, positionStyle]}>
      {children}
    </Animated.View>
  );
}
