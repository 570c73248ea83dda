import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/CredentialFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useForgotPasswordForm } from '@/hooks/use-account-forms';

function openResetScreen(email: string): void {
  router.push({ pathname: '/reset-password', params: { email } });
}

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForgotPasswordForm(email, openResetScreen);
  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          eyebrow="Wardline"
          title={t('auth.forgot.title')}
          fallbackHref="/sign-in"
        />
      }
      footer={<SubmitButton form={form} label={t('auth.forgot.submit')} />}
    >
      <OfflineBanner />
      <Text color="onSurfaceVariant">{t('auth.forgot.explanation')}</Text>
      <Card>
        <EmailField
          field={form.getField('email')}
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Button
        variant="link"
        label={t('auth.forgot.haveCode')}
        onPress={() => openResetScreen(form.values.email)}
      />
    </Screen>
  );
}
