import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplaySize } from '@/hooks/use-display-size';

import { Text } from './Text';

interface StatProps {
  value: string | number;
  label: string;
  onBrand?: boolean;
}

/** One figure and its label. Stats share the width of a `<Row wrap align="flex-start">`. */
export function Stat({ value, label, onBrand = false }: StatProps): ReactElement {
  const { isNarrow } = useDisplaySize();
  return (
    <View accessible style={styles.stat}>
      <Text
        variant={isNarrow ? 'titleSmall' : 'title'}
        color={onBrand ? 'onBrand' : 'onSurface'}
        tabular
      >
        {value}
      </Text>
      <Text variant="caption" color={onBrand ? 'onBrandMuted' : 'onSurfaceMuted'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1 } });
