import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRequestPasswordReset } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';
import { forgotPasswordSchema } from '@/lib/validation/account';

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const resetRequest = useRequestPasswordReset();
  const request = forgotPasswordSchema.safeParse({ email }).data;
  return (
    <Button
      requiresNetwork
      variant="link"
      label={t('auth.reset.resend')}
      disabled={!request}
      onPress={() =>
        request &&
        resetRequest.mutateAsync(request).then(() => showSuccess(t('auth.reset.resent')), showError)
      }
    />
  );
}
