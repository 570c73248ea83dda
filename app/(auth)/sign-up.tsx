import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '@/components/auth/CredentialFields';
import { RolePicker } from '@/components/auth/RolePicker';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSignUpForm } from '@/hooks/use-account-forms';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpForm();
  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          eyebrow="Wardline"
          title={t('auth.signUp.title')}
          fallbackHref="/sign-in"
        />
      }
      footer={<SubmitButton form={form} label={t('auth.signUp.submit')} />}
      footerCaption={t('auth.signUp.privacy')}
    >
      <OfflineBanner />
      <RolePicker field={form.getField('role')} />
      <Card>
        <EmailField field={form.getField('email')} />
        <NewPasswordField
          field={form.getField('password')}
          label={t('auth.password')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <DiscardGuard form={form} />
    </Screen>
  );
}
