import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useDisplaySize } from '@/hooks/use-display-size';
import { radius, sizes, spacing, type Tone, toneColors, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const defaultIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  /** Bold words before the message, on the same line. */
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = defaultIcons[tone],
  action,
}: BannerProps): ReactElement {
  const { colors, typography } = useTheme();
  const { fontScale } = useDisplaySize();
  const { foreground, background } = toneColors[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.icon, { height: typography.body.lineHeight * Math.min(fontScale, 2) }]}>
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <View style={styles.body}>
        <Text weight="medium" color={foreground}>
          {!!title && (
            <>
              <Text weight="bold" color={foreground}>
                {title}
              </Text>
              {' · '}
            </>
          )}
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  icon: { justifyContent: 'center' },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
