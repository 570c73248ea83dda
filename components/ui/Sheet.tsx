import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useSheetPresence } from '@/hooks/use-sheet-presence';
import { createStyles, durationsMs, radius, spacing } from '@/lib/theme';

import { Text } from './Text';
import { ToastHost } from './Toast';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export interface SheetProps {
  visible: boolean;
  /** Called on a drag down, a tap outside, and the system's back or escape gesture. */
  onClose: () => void;
  title: string;
  titleAlign?: 'center';
  message?: string;
  children?: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  if (!useSheetPresence(props.visible)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...props} />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  visible,
  onClose,
  title,
  titleAlign,
  message,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      visible
        ? withTiming(1, { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: durationsMs.short }),
    );
  }, [visible, openProgress]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, { duration: durationsMs.medium }));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }, !visible && styles.inert]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text variant="heading" role="heading" aria-level={2} align={titleAlign}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!!message && <Text color="onSurfaceVariant">{message}</Text>}
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outlineVariant,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
