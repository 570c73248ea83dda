import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/lib/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph: the text or control next to it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'onSurfaceVariant',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
