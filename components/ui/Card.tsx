import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, shadows, spacing, type Tone, useTheme } from '@/lib/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Draws the status bar on the leading edge. */
  tone?: Tone;
  padded?: boolean;
  /** Makes the whole card one button, so the card must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  padded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, padded && styles.padded, style];
  const content = (
    <>
      {children}
      {tone && (
        <View
          style={[
            styles.bar,
            { backgroundColor: colors[tone === 'neutral' ? 'outlineVariant' : tone] },
          ]}
        />
      )}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
}));
