import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/form/PasswordField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/lib/validation/fields';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: Omit<TextFieldProps, 'autoComplete'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
