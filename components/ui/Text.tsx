import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '@/lib/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for times and counters. */
  tabular?: boolean;
}

const LARGE_FONT_SIZE = 20;

export function Text({
  variant = 'body',
  color = variant === 'eyebrow' ? 'onSurfaceMuted' : 'onSurface',
  weight,
  align,
  tabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Titles grow less than body text, as the system's own text styles do.
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
