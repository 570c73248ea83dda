import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/CredentialFields';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChangePassword } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useToast } from '@/hooks/use-toast';
import { changePasswordSchema } from '@/lib/validation/account';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const passwordChange = useChangePassword();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async (request) => {
      await passwordChange.mutateAsync(request);
      showSuccess(t('auth.reset.succeeded'));
      navigateBack('/settings');
    },
  });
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
      <Card>
        <PasswordField
          field={form.getField('currentPassword')}
          label={t('settings.password.current')}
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
