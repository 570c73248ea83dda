import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '@/components/auth/CredentialFields';
import { RolePicker } from '@/components/auth/RolePicker';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSignUp } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { emptyCredentials, useCredentialsDraftStore } from '@/lib/stores/credentials-draft-store';
import { signUpSchema } from '@/lib/validation/account';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const [draft] = useState(useCredentialsDraftStore.getState);
  useEffect(() => useCredentialsDraftStore.setState(emptyCredentials), []);
  const form = useForm({
    schema: signUpSchema,
    initialValues: { role: '', ...draft },
    onSubmit: signUp.mutateAsync,
    fieldByErrorCode: { email_taken: 'email' },
  });
  const hasTypedText = form.values.email !== draft.email || form.values.password !== draft.password;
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
      <RolePicker field={form.getField('role')} />
      <Card>
        <EmailField field={form.getField('email')} />
        <NewPasswordField
          field={form.getField('password')}
          label={t('auth.password')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <DiscardGuard form={{ hasUnsavedChanges: form.hasUnsavedChanges && hasTypedText }} />
    </Screen>
  );
}
