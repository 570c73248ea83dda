import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createStyles, radius, shadows, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Goes in the `floatingButton` slot of `Screen`, which keeps the content clear of it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color="onPrimary" />
      <Text variant="subheading" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
