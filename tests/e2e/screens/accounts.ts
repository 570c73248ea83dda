import { testPassword } from '@/dev/test-logins';
import { type Session, signIn } from '@/lib/api/generated';

import { api, createApiClient } from '../support/api';

async function signInSeeded(login: string): Promise<Session> {
  const body = { email: `${login}@example.org`, password: testPassword };
  return (await signIn({ client: createApiClient(), body })).data;
}

async function createProfileOnly(): Promise<Session> {
  const account = await api.signUp('professional');
  await api.saveProfile(account);
  return account;
}

/** Opens a session for each account that the screens are visited with. */
export const sessionFactories = {
  visitor: async () => null,
  nurse: () => signInSeeded('nurse'),
  manager: () => signInSeeded('manager'),
  'new-professional': createProfileOnly,
  'new-member': async () => api.createMember(await api.createManager()),
  'new-manager': () => api.createManager(),
  'setup-professional': () => api.signUp('professional'),
  'setup-manager': () => api.signUp('manager'),
  'suspended-manager': () => signInSeeded('suspended'),
} satisfies Record<string, () => Promise<Session | null>>;

export type AccountName = keyof typeof sessionFactories;

export const accountNames = Object.keys(sessionFactories) as AccountName[];
