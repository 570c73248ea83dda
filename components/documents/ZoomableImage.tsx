import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, length: number): number {
    'worklet';
    const overflow = ((scale.get() - 1) * length) / 2;
    return clamp(offset, -overflow, overflow);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        offsetX.set(limitOffset(offsetX.get() + event.changeX, width));
        offsetY.set(limitOffset(offsetY.get() + event.changeY, height));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const currentScale = scale.get();
    return {
      transform: [
        { translateX: limitOffset(offsetX.get(), width) },
        { translateY: limitOffset(offsetY.get(), height) },
        { scale: currentScale },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            source={uri}
            accessibilityLabel={label}
            cachePolicy="none"
            contentFit="contain"
            // Zooming needs the full resolution.
            allowDownscaling={false}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
