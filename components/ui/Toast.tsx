import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useId } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/lib/stores/toast-store';
import { createStyles, durationsMs, radius, shadows, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const kinds = {
  success: { icon: CircleCheck, visibleMs: 3000 },
  info: { icon: Info, visibleMs: 4000 },
  error: { icon: CircleAlert, visibleMs: 6000 },
};

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { toast: currentToast, hostIds, hideToast, registerHost } = useToastStore();
  const toast = hostIds.at(-1) === hostId ? currentToast : null;

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, kinds[toast.kind].visibleMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const color = toast.kind === 'error' ? 'onDanger' : 'onInverseSurface';
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durationsMs.short)}
      style={[
        styles.toast,
        toast.kind === 'error' && styles.error,
        { top: insets.top + spacing.sm },
      ]}
    >
      <Icon icon={kinds[toast.kind].icon} color={color} />
      <Text weight="medium" color={color}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
}));
