import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplaySize } from '@/hooks/use-display-size';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, radius, shadows, sizes, spacing } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useDisplaySize();
  const isCrowded = isNarrow && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, hasLargeText && styles.largeSegment]}
          >
            <View
              style={[
                styles.thumb,
                hasLargeText && styles.largeThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <Text
                variant={isCrowded ? 'caption' : 'body'}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceSunken,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget, padding: 3 },
  // At most two segments share a line, so that four wrap evenly.
  largeSegment: { minWidth: '40%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.sm,
  },
  largeThumb: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
