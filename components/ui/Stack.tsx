import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that is left in the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, fill && { flex: 1 }, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: align, justifyContent: justify },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...stackProps}
    />
  );
}
