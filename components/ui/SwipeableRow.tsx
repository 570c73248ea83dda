import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, spacing, type Tone, toneColors, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  children: ReactNode;
  /** A shortcut only: screen readers skip it, so the action must also be reachable by tapping. */
  action: { label: string; icon: LucideIcon; tone?: Tone; onPress: () => void };
  enabled?: boolean;
}

export function SwipeableRow({
  children,
  action,
  enabled = true,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[action.tone ?? 'danger'];
  return (
    <ReanimatedSwipeable
      enabled={enabled}
      overshootRight={false}
      onSwipeableWillOpen={playSelectionHaptic}
      childrenContainerStyle={styles.content}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            action.onPress();
          }}
          style={[styles.action, { backgroundColor: colors[background] }]}
        >
          <Icon icon={action.icon} color={foreground} />
          <Text variant="caption" weight="semibold" color={foreground} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
}));
