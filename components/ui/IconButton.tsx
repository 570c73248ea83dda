import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createStyles, opacity, radius, sizes } from '@/lib/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'onSurface',
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  disabled: { opacity: opacity.disabled },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
