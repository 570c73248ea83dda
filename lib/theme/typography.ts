import type { TextStyle } from 'react-native';

/** Android does not derive weights from a font loaded at run time, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  titleSmall: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  time: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
