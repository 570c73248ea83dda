import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { createStyles } from '@/lib/theme';

import type { PdfViewProps } from '../pdf-view';

export function NativePdfView({ uri, label, onError }: PdfViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1, backgroundColor: colors.background },
}));
