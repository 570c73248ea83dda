import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from '@/components/shell/CenteredScreen';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon={Unlink}
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
        action={{ label: t('errors.notFound.action'), onPress: () => router.replace('/') }}
      />
    </CenteredScreen>
  );
}
