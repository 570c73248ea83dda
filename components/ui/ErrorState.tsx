import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoadFailure } from '@/hooks/use-load-failure';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const failure = useLoadFailure(error);
  return (
    <EmptyState
      {...failure}
      action={{ label: t('common.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}
