import { randomUUID } from 'node:crypto';

import * as sdk from '@/lib/api/generated';
import { createClient, type Client } from '@/lib/api/generated/client';
import { addDaysToDate } from '@/lib/format/wall-clock';

export const PASSWORD = 'correct horse battery';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export interface Account extends sdk.Session {
  email: string;
  password: string;
  /** Pass to a generated SDK call to make it as this account. */
  client: Client;
}

export interface ManagerAccount extends Account {
  institution: sdk.Institution;
}

export function createEmail() {
  return `e2e-${randomUUID()}@example.org`;
}

// Read once, so that the dates of a test that runs across midnight stay consistent.
const todayInParis = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Paris' });

/** Returns the date in Paris, as YYYY-MM-DD, `dayCount` days from today. */
export function getFutureDate(dayCount: number) {
  return addDaysToDate(todayInParis, dayCount);
}

export function createApiClient(token?: string) {
  const client = createClient({
    baseURL: process.env.E2E_API_URL,
    auth: token,
    throwOnError: true,
    proxy: false,
  });
  client.instance.interceptors.response.use(undefined, (error) => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    return Promise.reject(error);
  });
  return client;
}

async function signUp(role: sdk.Role): Promise<Account> {
  const credentials = { email: createEmail(), password: PASSWORD };
  const { data } = await sdk.signUp({
    client: createApiClient(),
    body: { ...credentials, role, locale: 'en', timeZone: 'Europe/Paris' },
  });
  return { ...data, ...credentials, client: createApiClient(data.token) };
}

async function createManager(
  overrides: Partial<sdk.CreateInstitutionRequest> = {},
): Promise<ManagerAccount> {
  const account = await signUp('manager');
  const { client } = account;
  await sdk.updateMe({ client, body: { displayName: 'Claire Fontaine' } });
  const { data: institution } = await sdk.createInstitution({
    client,
    body: {
      name: 'Clinique des Cèdres',
      kind: 'clinic',
      sector: 'private',
      // Far from the seed's institutions around Lyon, so that their Nearby results stay stable.
      address: '4 rue des Cèdres, Nantes',
      lat: 47.218,
      lon: -1.554,
      timeZone: 'Europe/Paris',
      phone: '+33240000000',
      currency: 'EUR',
      ...overrides,
    },
  });
  return { ...account, institution };
}

async function saveProfile({ client }: Account, overrides: Partial<sdk.ProfileRequest> = {}) {
  const { data } = await sdk.saveProfile({
    client,
    body: {
      firstName: 'Zoé',
      lastName: 'Marchand',
      profession: 'nurse',
      phone: '+33612345678',
      licenceNumber: '10101010101',
      ...overrides,
    },
  });
  return data;
}

async function uploadDocument({ client }: Account, overrides: Partial<sdk.DocumentUpload> = {}) {
  const file = new File([Buffer.from(PNG_BASE64, 'base64')], 'diploma.png', { type: 'image/png' });
  return (await sdk.uploadDocument({ client, body: { type: 'diploma', file, ...overrides } })).data;
}

/** Creates a professional who can ask to join: a complete profile and one document. */
async function createProfessional(profile: Partial<sdk.ProfileRequest> = {}) {
  const account = await signUp('professional');
  await saveProfile(account, profile);
  await uploadDocument(account);
  return account;
}

async function requestMembership({ client }: Account, { institution }: ManagerAccount) {
  const body = {
    institutionId: institution.id,
    via: 'code',
    joinCode: institution.joinCode,
  } as const;
  return (await sdk.requestMembership({ client, body })).data;
}

async function acceptMembership({ client }: ManagerAccount, { id }: sdk.Membership) {
  return (await sdk.updateMembership({ client, path: { id }, body: { status: 'accepted' } })).data;
}

/** Creates a professional whose membership of the manager's institution is accepted. */
async function createMember(manager: ManagerAccount, profile: Partial<sdk.ProfileRequest> = {}) {
  const account = await createProfessional(profile);
  const membership = await acceptMembership(manager, await requestMembership(account, manager));
  return { ...account, membership };
}

async function createDraftOffer(
  { client }: ManagerAccount,
  overrides: Partial<sdk.CreateOfferRequest> = {},
) {
  const { data } = await sdk.createOffer({
    client,
    body: {
      department: 'Cardiology',
      type: 'replacement',
      profession: 'nurse',
      date: getFutureDate(3),
      startTime: '08:00',
      endTime: '16:00',
      seats: 1,
      ...overrides,
    },
  });
  return data;
}

async function publishOffer(
  manager: ManagerAccount,
  overrides: Partial<sdk.CreateOfferRequest> = {},
) {
  const { id } = await createDraftOffer(manager, overrides);
  return (await sdk.publishOffer({ client: manager.client, path: { id } })).data;
}

async function applyToOffer({ client }: Account, { id }: sdk.Offer) {
  return (await sdk.applyToOffer({ client, path: { id } })).data;
}

/** Applies as `professional` and selects the application as `manager`. */
async function confirmShift(manager: ManagerAccount, professional: Account, offer: sdk.Offer) {
  const { id: applicationId } = await applyToOffer(professional, offer);
  const request = { client: manager.client, path: { id: offer.id }, body: { applicationId } };
  return (await sdk.selectApplicant(request)).data;
}

export const api = {
  signUp,
  createManager,
  saveProfile,
  uploadDocument,
  createProfessional,
  requestMembership,
  acceptMembership,
  createMember,
  createDraftOffer,
  publishOffer,
  applyToOffer,
  confirmShift,
};
