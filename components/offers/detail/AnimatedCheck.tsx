import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { playOutcomeHaptic } from '@/lib/haptics';
import { createStyles, durationsMs, radius, useTheme } from '@/lib/theme';

const DISC_SIZE = 84;
const RIPPLE_SCALE = 1.7;
const CHECK_PATH = 'M25 43l12 12 22-24';
const CHECK_PATH_LENGTH = 50;
const DRAWING_DURATION_MS = 700;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Plays once on mount, after a sheet has slid in. With reduced motion it shows the last frame. */
export function AnimatedCheck(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const discScale = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    playOutcomeHaptic('success');
    discScale.set(
      withDelay(durationsMs.short, withSpring(1, { duration: 500, dampingRatio: 0.5 })),
    );
    progress.set(
      withDelay(
        durationsMs.short + durationsMs.short,
        withTiming(1, { duration: DRAWING_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [discScale, progress]);

  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: discScale.get() }] }));
  const rippleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() * RIPPLE_SCALE }],
    opacity: 1 - progress.get(),
  }));
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() * 1.35 }] }));
  const checkProps = useAnimatedProps(() => ({
    strokeDashoffset: CHECK_PATH_LENGTH * (1 - progress.get()),
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.disc, rippleStyle]} />
      <Animated.View style={[styles.disc, styles.halo, haloStyle]} />
      <Animated.View style={[styles.disc, discStyle]}>
        <Svg width={DISC_SIZE} height={DISC_SIZE}>
          <AnimatedPath
            d={CHECK_PATH}
            fill="none"
            stroke={colors.surface}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={CHECK_PATH_LENGTH}
            animatedProps={checkProps}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { height: DISC_SIZE * RIPPLE_SCALE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.success,
  },
  halo: { backgroundColor: colors.successTint },
}));
