import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/lib/stores/preferences-store';

import { type Colors, darkColors, lightColors } from './colors';
import { typography } from './typography';

export { type ColorName, type Colors, type Tone, toneColors } from './colors';
export { durationsMs, opacity, radius, shadows, sizes, spacing } from './metrics';
export { fontFamilies, type FontWeight, type TextVariant, typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  typography: typeof typography;
}

const lightTheme: Theme = { isDark: false, colors: lightColors, typography };
const darkTheme: Theme = { isDark: true, colors: darkColors, typography };

export function useTheme(): Theme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
