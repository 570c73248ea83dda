import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  changePassword,
  type ChangePasswordRequest,
  deleteMe,
  type ForgotPasswordRequest,
  requestPasswordReset,
  resetPassword,
  type ResetPasswordRequest,
  signIn,
  type SignInRequest,
  signUp,
  type SignUpRequest,
  updateMe,
  type UpdateMeRequest,
  type User,
} from '@/lib/api/generated';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

import { useEndSession, useStartSession } from './use-session';

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  const startSession = useStartSession();
  return useMutation({ mutationFn: async (body) => startSession((await signIn({ body })).data) });
}

export function useSignUp(): UseMutationResult<void, Error, Omit<SignUpRequest, 'locale'>> {
  const startSession = useStartSession();
  const locale = usePreferencesStore((state) => state.language);
  return useMutation({
    mutationFn: async (account) =>
      startSession((await signUp({ body: { ...account, locale } })).data),
  });
}

export function useRequestPasswordReset(): UseMutationResult<
  unknown,
  Error,
  ForgotPasswordRequest
> {
  return useMutation({ mutationFn: (body) => requestPasswordReset({ body }) });
}

export function useResetPassword(): UseMutationResult<unknown, Error, ResetPasswordRequest> {
  return useMutation({ mutationFn: (body) => resetPassword({ body }) });
}

export function useChangePassword(): UseMutationResult<unknown, Error, ChangePasswordRequest> {
  return useMutation({ mutationFn: (body) => changePassword({ body }) });
}

export function useUpdateMe(): UseMutationResult<User, Error, UpdateMeRequest> {
  return useMutation({
    mutationFn: async (body) => (await updateMe({ body })).data,
    meta: { invalidates: ['account', 'institution'] },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const endSession = useEndSession();
  return useMutation({
    mutationFn: async () => {
      await deleteMe();
      await endSession('deleted');
    },
  });
}
