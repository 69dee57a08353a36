import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useMapCamera } from '@/hooks/places/useMapCamera';
import { getInitialCamera, listVisibleBaseMaps, type ViewSize } from '@/lib/places/camera';
import { layOutLabels } from '@/lib/places/labelLayout';
import type { MappedPlace } from '@/repository/places';
import { BaseMapImage } from './BaseMapImage';
import { MapAnchor } from './MapAnchor';
import { getControlsArea, MapControls } from './MapControls';
import { NeighborLabel } from './NeighborLabel';
import { PlacePin } from './PlacePin';

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function MapSurface({
  place,
  allPlaces,
  baseMaps,
  size,
}: MappedPlace & { size: ViewSize }): ReactElement {
  const viewport = { ...size, baseMaps };
  const initialCamera = getInitialCamera(place, allPlaces, viewport);
  const { camera, settledCamera, gesture, zoomBy, resetCamera } = useMapCamera(initialCamera, viewport);
  const labels = layOutLabels({
    selectedPlace: place,
    allPlaces,
    camera: settledCamera,
    size,
    reservedArea: getControlsArea(size),
  });

  // Zooming out draws the labels together, so they fade until they are laid out again.
  const settledScale = settledCamera.scale;
  const labelFadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(camera.get().scale / settledScale, [0.75, 0.95], [0, 1], 'clamp'),
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.layer}>
          {listVisibleBaseMaps(settledCamera, viewport).map((baseMap) => (
            <BaseMapImage key={baseMap.id} baseMap={baseMap} camera={camera} />
          ))}
          <Animated.View style={[styles.layer, labelFadeStyle]}>
            {labels.map((label) => (
              <MapAnchor key={label.place.id} x={label.place.x} y={label.place.y} camera={camera}>
                <NeighborLabel {...label} />
              </MapAnchor>
            ))}
          </Animated.View>
          <View style={[styles.layer, { pointerEvents: 'none' }]}>
            <MapAnchor x={place.x} y={place.y} camera={camera}>
              <PlacePin name={place.name} />
            </MapAnchor>
          </View>
        </View>
      </GestureDetector>
      <MapControls onZoom={zoomBy} onRecenter={resetCamera} />
    </>
  );
}
