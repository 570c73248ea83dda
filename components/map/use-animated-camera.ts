import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getCoordinateAt,
  panCamera,
  pinchCamera,
  projectCamera,
  unprojectPoint,
  type ProjectedCamera,
} from '@/lib/map/projection';
import type { MapViewProps } from '@/lib/services/map-view';
import { durationsMs } from '@/lib/theme';

/** Under Android's touch slop, so that the map wins over an enclosing scroll view. */
const PAN_ACTIVATION_DISTANCE = 5;

interface AnimatedCamera {
  camera: SharedValue<ProjectedCamera>;
  gesture: ComposedGesture;
}

/** Keeps a camera on the UI thread that follows the fingers, and animates to each new `viewport`. */
export function useAnimatedCamera({
  viewport,
  onCameraChange,
  onPress,
}: Pick<MapViewProps, 'viewport' | 'onCameraChange' | 'onPress'>): AnimatedCamera {
  const { x, y, zoom } = projectCamera(viewport);
  const { width, height } = viewport;
  const camera = useSharedValue<ProjectedCamera>({ x, y, zoom });

  useEffect(() => {
    camera.set(withTiming({ x, y, zoom }, { duration: durationsMs.medium }));
  }, [camera, x, y, zoom]);

  function reportCamera(current: ProjectedCamera): void {
    onCameraChange({ center: unprojectPoint(current), zoom: current.zoom });
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange((event) => {
      camera.set(panCamera(camera.get(), { x: event.changeX, y: event.changeY }));
    })
    .onEnd(() => {
      scheduleOnRN(reportCamera, camera.get());
    });
  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const focus = { x: event.focalX - width / 2, y: event.focalY - height / 2 };
      camera.set(pinchCamera(camera.get(), event.scaleChange, focus));
    })
    .onEnd(() => {
      scheduleOnRN(reportCamera, camera.get());
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onPress !== undefined)
    .runOnJS(true)
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) onPress?.(getCoordinateAt(event, viewport));
    });

  return { camera, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap) };
}
