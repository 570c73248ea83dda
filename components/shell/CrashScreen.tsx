import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { CenteredScreen } from './CenteredScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <CenteredScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.retry'), onPress: retry }}
      />
    </CenteredScreen>
  );
}
