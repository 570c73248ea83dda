import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';

export default function DeletionRequestedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('auth.deletion.action')} onPress={() => router.dismissTo('/sign-in')} />
      }
    >
      <Column fill style={{ justifyContent: 'center' }}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('auth.deletion.title')}
          message={t('auth.deletion.message')}
        />
      </Column>
    </Screen>
  );
}
