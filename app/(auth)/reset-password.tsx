import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '@/components/auth/CredentialFields';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useResetPasswordForm } from '@/hooks/use-account-forms';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useResetPasswordForm(email);

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          eyebrow={t('auth.forgot.title')}
          title={t('auth.reset.title')}
          fallbackHref="/sign-in"
        />
      }
      footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <OfflineBanner />
      <Banner icon={MailCheck} message={t('auth.reset.explanation')} />
      <Card>
        <EmailField field={form.getField('email')} />
        <TextField
          field={form.getField('code')}
          label={t('auth.reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField
          field={form.getField('password')}
          label={t('auth.newPassword')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <ResendCodeButton email={form.values.email} />
    </Screen>
  );
}
