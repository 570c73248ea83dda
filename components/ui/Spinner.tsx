import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useTheme } from '@/lib/theme';

export function Spinner({ color = 'onSurfaceMuted' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
