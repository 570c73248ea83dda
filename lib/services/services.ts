import type { ComponentType } from 'react';

import type { SignInRequest } from '@/lib/api/generated';

import type { TokenStore } from './token-store';

export interface SignInAccessoryProps {
  onSubmit: (credentials: SignInRequest) => void;
}

/** What an entry point provides: whatever has no browser implementation or must be faked. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType<SignInAccessoryProps>;
}
