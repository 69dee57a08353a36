import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type MapCamera, type MapViewport, panCamera, zoomCamera } from '@/lib/places/camera';

type MapCameraControls = {
  /** Changes on each frame of a gesture or an animation, on the UI thread. */
  camera: SharedValue<MapCamera>;
  /** Where `camera` last came to rest, or is heading. Labels are laid out for it. */
  settledCamera: MapCamera;
  gesture: ComposedGesture;
  zoomBy(factor: number): void;
  resetCamera(): void;
};

export function useMapCamera(initialCamera: MapCamera, viewport: MapViewport): MapCameraControls {
  const camera = useSharedValue(initialCamera);
  const [settledCamera, setSettledCamera] = useState(initialCamera);

  function animateCamera(targetCamera: MapCamera): void {
    camera.set(withTiming(targetCamera));
    setSettledCamera(targetCamera);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, viewport)),
    )
    .onEnd(() => scheduleOnRN(setSettledCamera, camera.get()));

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
      camera.set(zoomCamera(camera.get(), scaleChange, focus, viewport));
    })
    .onEnd(() => scheduleOnRN(setSettledCamera, camera.get()));

  return {
    camera,
    settledCamera,
    gesture: Gesture.Simultaneous(pan, pinch),
    zoomBy: (factor) => animateCamera(zoomCamera(settledCamera, factor, { x: 0, y: 0 }, viewport)),
    resetCamera: () => animateCamera(initialCamera),
  };
}
