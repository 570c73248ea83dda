import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/CredentialFields';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChangePasswordForm } from '@/hooks/use-account-forms';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useChangePasswordForm();
  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          eyebrow={t('settings.title')}
          title={t('settings.password.title')}
          fallbackHref="/settings"
        />
      }
      footer={<SubmitButton form={form} label={t('common.save')} />}
      footerCaption={t('settings.password.caption')}
    >
      <OfflineBanner />
      <Card>
        <PasswordField
          field={form.getField('currentPassword')}
          label={t('settings.password.current')}
          hint={t('settings.password.forgotHint')}
          autoComplete="current-password"
        />
        <NewPasswordField
          field={form.getField('password')}
          label={t('auth.newPassword')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <DiscardGuard form={form} />
    </Screen>
  );
}
