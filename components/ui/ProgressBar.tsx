import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.outlineVariant },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.accent },
}));
