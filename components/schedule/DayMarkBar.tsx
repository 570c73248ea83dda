import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayMark } from '@/lib/schedule/day-marks';
import { createStyles, radius } from '@/lib/theme';

interface DayMarkBarProps {
  mark: DayMark;
  isNarrow?: boolean;
}

/** The marks differ in shape as well as colour: solid, hollow and thin. */
export function DayMarkBar({ mark, isNarrow = false }: DayMarkBarProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, styles[mark], isNarrow && styles.narrow]} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: { width: 16, height: 5, borderRadius: radius.full },
  narrow: { width: 11 },
  confirmed: { backgroundColor: colors.success },
  applied: { borderWidth: 1.5, borderColor: colors.accent },
  unavailable: { height: 2, marginVertical: 1.5, backgroundColor: colors.onSurfaceMuted },
}));
