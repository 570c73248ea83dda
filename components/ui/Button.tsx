import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDisplaySize } from '@/hooks/use-display-size';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSinglePress } from '@/hooks/use-single-press';
import { type ColorName, opacity, radius, sizes, spacing, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { text: 'onSurface', fill: 'surface', border: 'outlineVariant' },
  danger: { text: 'onDanger', fill: 'danger', border: 'danger' },
  dangerSecondary: { text: 'danger', fill: 'surface', border: 'outlineVariant' },
  link: { text: 'accent', fill: null, border: null },
} satisfies Record<string, { text: ColorName; fill: ColorName | null; border: ColorName | null }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof variants;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. A regular button then shows the reason under itself. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { hasLargeText } = useDisplaySize();
  const { handlePress, isPending } = useSinglePress(onPress);
  const { text, fill, border } = variants[variant];
  const isBlockedOffline = requiresNetwork && !isOnline;
  const isBusy = loading || isPending;
  const isDisabled = disabled || isBlockedOffline;
  const isCompact = size === 'compact' || variant === 'link';

  return (
    <View style={style}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityHint={isBlockedOffline ? t('common.offline.writeDisabled') : undefined}
        disabled={isDisabled || isBusy}
        onPress={handlePress}
        style={[
          styles.button,
          isCompact && styles.compact,
          fill && { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: 1 },
          isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && !hasLargeText && <Icon icon={icon} size={18} color={text} />}
          <Text
            variant={isCompact ? 'body' : 'subheading'}
            weight="semibold"
            color={text}
            align="center"
          >
            {label}
          </Text>
        </View>
        {isBusy && (
          <View aria-hidden style={styles.spinner}>
            <Spinner color={text} />
          </View>
        )}
      </Touchable>
      {isBlockedOffline && !isCompact && (
        <Text variant="caption" color="onSurfaceMuted" align="center" style={styles.reason}>
          {t('common.offline.writeDisabled')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radius.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  disabled: { opacity: opacity.disabled },
  hidden: { opacity: 0 },
  spinner: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  reason: { marginTop: spacing.sm },
});
