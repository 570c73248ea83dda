import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, durationsMs, radius } from '@/lib/theme';

import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'requiresNetwork'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so screen readers and thumbs get one large control. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
