import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/lib/services/services-context';

/** Opens a mail to the operator, or shows the address if the phone has no mail app. */
export function ContactOperatorButton(): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { operatorEmail } = useServices();
  if (!operatorEmail) return null;
  return (
    <Button
      variant="secondary"
      icon={Mail}
      label={t('institution.operator.contact')}
      onPress={() => {
        openURL(`mailto:${operatorEmail}`).catch(() =>
          showError(t('institution.operator.mailFailed', { email: operatorEmail })),
        );
      }}
    />
  );
}
