import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, toneColors, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
