import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/use-is-online';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createStyles, spacing } from '@/lib/theme';

import { Text } from './Text';

const FLOATING_BUTTON_CLEARANCE = 72;
/** Room for the message under a focused field. */
const FOCUSED_FIELD_CLEARANCE = 40;

/** The padding that scrolling content needs at its end to clear the home bar and floating button. */
export const ScreenBottomPaddingContext = createContext<number>(spacing.lg);

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** False when the content scrolls by itself or fills the screen; it then has no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Hidden offline, when the footer's button shows why it is disabled. */
  footerCaption?: string;
  floatingButton?: ReactNode;
}

export function Screen({
  header,
  children,
  scroll = true,
  onRefresh,
  footer,
  footerCaption,
  floatingButton,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const bottomPadding =
    contentInset + spacing.lg + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={styles.body}>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
            // Lets a hardware keyboard scroll content that has no control.
            focusable
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <ScreenBottomPaddingContext value={bottomPadding}>{children}</ScreenBottomPaddingContext>
        )}
        {floatingButton ? (
          <View style={[styles.floating, { bottom: contentInset + spacing.lg }]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
            {isOnline && !!footerCaption && (
              <Text variant="caption" color="onSurfaceMuted" align="center">
                {footerCaption}
              </Text>
            )}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  floating: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
