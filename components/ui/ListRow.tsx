import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { type ColorName, opacity, sizes, spacing, type Tone } from '@/lib/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** Tints the icon; `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Short muted text before the chevron. */
  value?: string;
  /** Passive content, such as a chip, that replaces the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  /** A control of its own, placed beside the pressable area and not inside it. */
  action?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Disables the row while offline and shows the reason as its subtitle. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'onSurfaceMuted',
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  children,
  onPress,
  disabled = false,
  requiresNetwork = false,
  accessibilityLabel,
  ...roleProps
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBlockedOffline = requiresNetwork && !isOnline;
  const isDisabled = disabled || isBlockedOffline;
  const shownSubtitle = isBlockedOffline ? t('common.offline.writeDisabled') : subtitle;
  const hasChevron = onPress !== undefined && trailing === undefined && !action;

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'onSurface'}>
            {title}
          </Text>
          {!!shownSubtitle && (
            <Text variant="bodySmall" color={subtitleColor}>
              {shownSubtitle}
            </Text>
          )}
          {children}
        </View>
        {!!value && <Text color="onSurfaceMuted">{value}</Text>}
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...roleProps}
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.main, isDisabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible={!children} style={styles.main}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // Trailing content wraps under the texts when both do not fit on one line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: spacing.xxs },
  action: {
    maxWidth: '50%',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  disabled: { opacity: opacity.disabled },
});
