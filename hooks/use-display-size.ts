import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;
const LARGE_FONT_SCALE = 1.5;

interface DisplaySize {
  fontScale: number;
  /** True on the smallest phones, which are 320 points wide. */
  isNarrow: boolean;
  /** From this text size on, decoration gives its room to the texts. */
  hasLargeText: boolean;
}

export function useDisplaySize(): DisplaySize {
  const { width, fontScale } = useWindowDimensions();
  return { fontScale, isNarrow: width < NARROW_WIDTH, hasLargeText: fontScale >= LARGE_FONT_SCALE };
}
