import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisplaySize } from '@/hooks/use-display-size';
import { useIsOnline } from '@/hooks/use-is-online';
import { type ColorName, opacity, sizes, spacing, type Tone } from '@/lib/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

// Widths at the default text size under which `trailing`, then `action`, moves to its own line.
const MIN_TEXTS_WIDTH = 112;
const MIN_MAIN_WIDTH = 148;
/** A longer title takes the full width, and `trailing` goes under it. */
const LONG_TITLE_LENGTH = 48;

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
  const { fontScale, hasLargeText } = useDisplaySize();
  const isBlockedOffline = requiresNetwork && !isOnline;
  const isDisabled = disabled || isBlockedOffline;
  const shownSubtitle = isBlockedOffline ? t('common.offline.writeDisabled') : subtitle;
  const hasChevron = onPress !== undefined && trailing === undefined && !action && !isDisabled;
  const enabledTitleColor = tone === 'danger' ? 'danger' : 'onSurface';
  const mainStyle = [styles.main, { flexBasis: MIN_MAIN_WIDTH * fontScale }];
  // A switch or a radio mark stays beside its title. A selectable row with an icon trails a chip.
  const hasTrailingControl = roleProps.role === 'switch' || (roleProps.role !== undefined && !icon);
  const isTitleLong = title.length > LONG_TITLE_LENGTH && !hasTrailingControl;
  const textsBasis = isTitleLong ? '100%' : MIN_TEXTS_WIDTH * fontScale;

  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && (
          <View style={isDisabled && styles.disabled}>
            <IconTile icon={icon} tone={tone} />
          </View>
        ))}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: textsBasis }]}>
          <Text variant="label" color={isDisabled ? 'onSurfaceMuted' : enabledTitleColor}>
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
        {trailing ? (
          <View style={[styles.trailing, isDisabled && styles.disabled]}>{trailing}</View>
        ) : null}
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
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible={!children} style={mainStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  trailing: { maxWidth: '100%' },
  action: {
    maxWidth: '100%',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  disabled: { opacity: opacity.disabled },
});
