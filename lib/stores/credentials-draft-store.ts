import { create } from 'zustand';

import type { SignInRequest } from '@/lib/api/generated';

export const emptyCredentials: SignInRequest = { email: '', password: '' };

/** Carries what was typed on Sign in over to Sign up. A route parameter would expose the password. */
export const useCredentialsDraftStore = create<SignInRequest>()(() => emptyCredentials);
