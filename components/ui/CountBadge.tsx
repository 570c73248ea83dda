import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '@/lib/theme';

import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the control that holds the badge puts the count in its label. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onBadge" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
}));
