import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH = 260;

interface FilterChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a chevron: pressing the chip opens a list of options, which never truncates a label. */
  hasOptions?: boolean;
  /** Adds a separate clear button while the chip is selected. */
  onClear?: () => void;
}

export function FilterChip({
  label,
  onPress,
  selected = false,
  hasOptions = false,
  onClear,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const color = selected ? 'onPrimary' : 'onSurface';
  const isClearable = selected && onClear !== undefined;
  const maxWidth = Math.min(MAX_WIDTH * fontScale, width - 2 * spacing.lg);
  return (
    <View style={[styles.chip, { maxWidth }]}>
      <View style={[styles.pill, selected && styles.selectedPill]} />
      <Touchable
        role={hasOptions ? 'button' : 'checkbox'}
        aria-checked={hasOptions ? undefined : selected}
        onPress={() => onPress()}
        style={[styles.label, isClearable && styles.clearableLabel]}
      >
        <Text weight="medium" color={color} numberOfLines={hasOptions ? 1 : undefined}>
          {label}
        </Text>
        {hasOptions && !isClearable && <Icon icon={ChevronDown} size={16} color={color} />}
      </Touchable>
      {isClearable && (
        <Touchable
          aria-label={t('common.clearFilter', { label })}
          hitSlop={{ left: spacing.xs, right: spacing.xs }}
          onPress={() => onClear()}
          style={styles.clear}
        >
          <Icon icon={X} size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

/** Scrolls its chips from edge to edge of a screen that has the standard padding. */
export function FilterChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { flexDirection: 'row' },
  // The pill is drawn 8 points shorter than the touch target.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  clearableLabel: { paddingRight: 0 },
  clear: { width: 36, alignItems: 'center', justifyContent: 'center' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
