import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, LogoMark } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles, spacing } from '@/lib/theme';

const CARD_OVERLAP = 36;
/** Keeps the Sign in button, under the password field, above the keyboard. */
const KEYBOARD_CLEARANCE = 96;
const COMPACT_HEIGHT = 700;

export function WelcomeLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <View style={[styles.hero, isCompact && styles.compactHero]}>
          <View style={styles.watermark}>
            <LogoMark size={220} color="onBrand" strokeWidth={3} />
          </View>
          <Logo />
          <Column>
            <Text
              variant={isCompact ? 'title' : 'display'}
              color="onBrand"
              role="heading"
              aria-level={1}
            >
              {t('auth.welcome.headline')}
            </Text>
            <Text variant="bodyLarge" color="onBrandMuted">
              {t('auth.welcome.tagline')}
            </Text>
          </Column>
        </View>
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  scroll: { backgroundColor: colors.background },
  hero: {
    overflow: 'hidden',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: CARD_OVERLAP + spacing.xxl + spacing.sm,
    backgroundColor: colors.brand,
  },
  compactHero: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.xl,
  },
  watermark: { position: 'absolute', top: -40, right: -44, opacity: 0.08 },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
}));
