import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useMarkNotificationsRead } from '@/hooks/use-notifications';
import { useToast } from '@/hooks/use-toast';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const markRead = useMarkNotificationsRead();
  return (
    <Button
      variant="secondary"
      icon={CheckCheck}
      label={t('inbox.markAllRead')}
      requiresNetwork
      onPress={() =>
        markRead
          .mutateAsync({})
          .then(() => toast.showSuccess(t('inbox.markedAllRead')), toast.showError)
      }
    />
  );
}
