import type { BrowserContextOptions } from '@playwright/test';
import { addDays, format } from 'date-fns';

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

async function createMemberWithInstantOffer(now: Date): Promise<Session> {
  const manager = await api.createManager();
  const member = await api.createMember(manager);
  await api.publishOffer(manager, {
    instantBooking: true,
    date: format(addDays(now, 3), 'yyyy-MM-dd'),
  });
  return member;
}

/** Opens a session for each account that the screens are visited with. */
export const sessionFactories = {
  visitor: async () => null,
  nurse: () => signInSeeded('nurse'),
  manager: () => signInSeeded('manager'),
  'new-professional': createProfileOnly,
  'new-member': async () => api.createMember(await api.createManager()),
  'booking-member': createMemberWithInstantOffer,
  'new-manager': () => api.createManager(),
  'setup-professional': () => api.signUp('professional'),
  'setup-manager': () => api.signUp('manager'),
  'suspended-manager': () => signInSeeded('suspended'),
} satisfies Record<string, (now: Date) => Promise<Session | null>>;

export type AccountName = keyof typeof sessionFactories;

export const accountNames = Object.keys(sessionFactories) as AccountName[];

const LYON = { latitude: 45.745, longitude: 4.815 };
const FAR_FROM_INSTITUTIONS = { latitude: 44.52, longitude: 3.5 };

/** Reduced motion keeps transitions out of captures. The location decides what Nearby shows. */
export function getContextOptions(accountName: AccountName): BrowserContextOptions {
  return {
    reducedMotion: 'reduce',
    geolocation: accountName === 'nurse' ? LYON : FAR_FROM_INSTITUTIONS,
    permissions: accountName === 'new-professional' ? [] : ['geolocation'],
  };
}
