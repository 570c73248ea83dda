import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useDisplaySize } from '@/hooks/use-display-size';
import { createStyles, radius, shadows, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 52;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Goes in the `floatingButton` slot of `Screen`, which keeps the content clear of it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useDisplaySize();
  // With less room, the label would cover centred content, such as Retry.
  const hasLabel = !isNarrow && !hasLargeText;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, hasLabel && styles.labelled]}
    >
      <Icon icon={icon} color="onPrimary" />
      {hasLabel && (
        <Text variant="subheading" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labelled: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.lg + spacing.xs },
}));
