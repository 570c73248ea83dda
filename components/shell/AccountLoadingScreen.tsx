import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlowNotice } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { useSignOut } from '@/hooks/use-session';
import { getErrorMessage } from '@/lib/api/api-error';

import { CenteredScreen } from './CenteredScreen';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** Shown when a token is stored but the account is not in the offline cache. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <CenteredScreen>
      {error ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('errors.account.title')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        >
          <Button
            variant="link"
            label={t('errors.account.signOut')}
            onPress={() => signOut.mutateAsync()}
          />
        </EmptyState>
      ) : (
        <SlowNotice fallback={<Spinner />} />
      )}
    </CenteredScreen>
  );
}
