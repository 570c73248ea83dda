import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColors, useTheme } from '@/lib/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
