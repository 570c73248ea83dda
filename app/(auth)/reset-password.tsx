import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '@/components/auth/CredentialFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRequestPasswordReset, useResetPassword, useSignIn } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useToast } from '@/hooks/use-toast';
import { forgotPasswordSchema, resetPasswordSchema } from '@/lib/validation/account';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const params = useLocalSearchParams<{ email?: string }>();
  const resetRequest = useRequestPasswordReset();
  const reset = useResetPassword();
  const signIn = useSignIn();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: { email: params.email ?? '', code: '', password: '' },
    fieldByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: async ({ email, code, password }) => {
      await reset.mutateAsync({ email, code, password });
      showSuccess(t('auth.reset.succeeded'));
      // The code is spent, so a failed sign-in must not lead back to this form.
      await signIn.mutateAsync({ email, password }).catch(() => router.dismissTo('/sign-in'));
    },
  });
  const resendRequest = forgotPasswordSchema.safeParse(form.values).data;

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
      <Button
        requiresNetwork
        variant="link"
        label={t('auth.reset.resend')}
        disabled={!resendRequest}
        onPress={() =>
          resendRequest &&
          resetRequest
            .mutateAsync(resendRequest)
            .then(() => showSuccess(t('auth.reset.resent')), showError)
        }
      />
    </Screen>
  );
}
