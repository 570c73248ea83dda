import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactOperatorButton } from '@/components/institution/ContactOperatorButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the content of a manager's tab while the institution is suspended. */
export function SuspendedState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShieldAlert}
      tone="danger"
      title={t('managerOffers.suspended.title')}
      message={t('managerOffers.suspended.message')}
    >
      <ContactOperatorButton />
      <Button
        variant="link"
        label={t('managerOffers.suspended.action')}
        onPress={() => router.navigate('/manager/institution')}
      />
    </EmptyState>
  );
}
