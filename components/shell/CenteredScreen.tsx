import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '@/lib/theme';

/** Needs none of `AppProviders`, so the root error boundary can render it. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
