import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/components/ui/Touchable';
import {
  getWorldSize,
  projectCoordinate,
  toViewPoint,
  unprojectPoint,
  type Point,
  type ProjectedCamera,
  type Size,
} from '@/lib/map/projection';
import type { MapMarker } from '@/lib/services/map-view';

interface TileGridMarkerProps {
  marker: MapMarker;
  camera: SharedValue<ProjectedCamera>;
  viewSize: Size;
}

export function TileGridMarker({ marker, camera, viewSize }: TileGridMarkerProps): ReactElement {
  const { size, content, accessibilityLabel, isSelected, onPress, onDragEnd } = marker;
  const { x, y } = projectCoordinate(marker.coordinate);
  const position = useSharedValue<Point>({ x, y });
  useEffect(() => position.set({ x, y }), [position, x, y]);

  const positionStyle = useAnimatedStyle(() => {
    const point = toViewPoint(position.get(), camera.get(), viewSize);
    return {
      transform: [
        { translateX: point.x - size.width / 2 },
        { translateY: point.y - size.height / 2 },
      ],
    };
  });
  const style = [styles.marker, size, positionStyle];

  if (onDragEnd) {
    const reportPosition = (point: Point): void => onDragEnd(unprojectPoint(point));
    const drag = Gesture.Pan()
      .withTestId('marker-drag')
      .minDistance(0)
      .onChange((event) => {
        const worldSize = getWorldSize(camera.get().zoom);
        position.set({
          x: position.get().x + event.changeX / worldSize,
          y: position.get().y + event.changeY / worldSize,
        });
      })
      .onEnd(() => {
        scheduleOnRN(reportPosition, position.get());
      });
    return (
      <GestureDetector gesture={drag}>
        <Animated.View accessible role="img" aria-label={accessibilityLabel} style={style}>
          {content}
        </Animated.View>
      </GestureDetector>
    );
  }
  if (onPress) {
    return (
      <Animated.View style={style}>
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityState={{ selected: isSelected }}
          onPress={() => onPress()}
          style={size}
        >
          {content}
        </Touchable>
      </Animated.View>
    );
  }
  return (
    <Animated.View style={[style, styles.inert]}>
      <View aria-hidden style={size}>
        {content}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0 },
  inert: { pointerEvents: 'none' },
});
