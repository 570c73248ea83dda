import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ChangePasswordRequest,
  ForgotPasswordRequest,
  ResetPasswordRequest,
  SignInRequest,
} from '@/lib/api/generated';
import { navigateBack } from '@/lib/navigation';
import { emptyCredentials, useCredentialsDraftStore } from '@/lib/stores/credentials-draft-store';
import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  signUpSchema,
} from '@/lib/validation/account';

import {
  useChangePassword,
  useRequestPasswordReset,
  useResetPassword,
  useSignIn,
  useSignUp,
} from './use-account';
import { type Form, useForm } from './use-form';
import { useToast } from './use-toast';

/** Starts from the credentials typed on Sign in. Choosing a role alone is not an unsaved change. */
export function useSignUpForm(): Form<SignInRequest & { role: string }> {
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
  return { ...form, hasUnsavedChanges: form.hasUnsavedChanges && hasTypedText };
}

export function useForgotPasswordForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): Form<ForgotPasswordRequest> {
  const resetRequest = useRequestPasswordReset();
  return useForm({
    schema: forgotPasswordSchema,
    initialValues: { email: initialEmail },
    onSubmit: async (request) => {
      await resetRequest.mutateAsync(request);
      onCodeSent(request.email);
    },
  });
}

export function useResetPasswordForm(initialEmail: string): Form<ResetPasswordRequest> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const reset = useResetPassword();
  const signIn = useSignIn();
  return useForm({
    schema: resetPasswordSchema,
    initialValues: { email: initialEmail, code: '', password: '' },
    fieldByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: async ({ email, code, password }) => {
      await reset.mutateAsync({ email, code, password });
      showSuccess(t('auth.reset.succeeded'));
      // The code is single-use, so a failed sign-in must not return to this form.
      await signIn.mutateAsync({ email, password }).catch(() => router.dismissTo('/sign-in'));
    },
  });
}

export function useChangePasswordForm(): Form<ChangePasswordRequest> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const passwordChange = useChangePassword();
  return useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async (request) => {
      await passwordChange.mutateAsync(request);
      showSuccess(t('auth.reset.succeeded'));
      navigateBack('/settings');
    },
  });
}
