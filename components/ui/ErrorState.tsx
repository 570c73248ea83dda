import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/lib/api/api-error';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CircleAlert : CloudOff}
      tone={isOnline ? 'danger' : 'warning'}
      title={t(isOnline ? 'common.loadFailed' : 'common.offline.emptyTitle')}
      message={isOnline ? getErrorMessage(error) : t('common.offline.emptyMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}
