import type { Page } from '@playwright/test';

import { getMe, getProfile } from '@/lib/api/generated';

import { getButton } from './support/controls';
import { createEmail, expect, PASSWORD, test } from './support/fixtures';

const NEW_PASSWORD = 'a different passphrase';

function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function signUp(page: Page, email: string) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign up').click();
  await page.getByRole('radio', { name: /Healthcare professional/ }).click();
  await getButton(page, 'Create account').click();
}

async function findResetCode(page: Page, email: string) {
  const response = await page.request.get(`${process.env.E2E_API_URL}/dev/mail`);
  const { items }: { items: { to: string; text: string }[] } = await response.json();
  return items.find(({ to }) => to === email)?.text.match(/\b\d{8}\b/)?.[0];
}

test('acceptance check 1: sign-up opens Profile setup, where Save waits for valid fields', async ({
  openApp,
}) => {
  const page = await openApp(null, '/');
  await signUp(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  const save = getButton(page, 'Save');

  await expect(save).toBeDisabled();
  await getField(page, 'First name').fill('Zoé');
  await getField(page, 'Last name').fill('Marchand');
  await getField(page, 'Phone').fill('06 12');
  await getButton(page, 'Profession').click();
  await page.getByRole('radio', { name: 'Nurse', exact: true }).click();
  await getField(page, 'Licence number').fill('10101010101');
  await expect(save).toBeDisabled();
  await getField(page, 'Phone').fill('+33 (0)6 12.34.56.78');
  await save.click();

  await expect(page.getByRole('heading', { name: 'Documents', exact: true })).toBeVisible();
});

test('sign-up with a used address says so and keeps the form', async ({ api, openApp }) => {
  const { email } = await api.signUp('professional');
  const page = await openApp(null, '/sign-in');
  await signUp(page, email);
  await expect(page.getByText('An account already uses this e-mail address.')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
});

test('sign-in ignores the case of the address and spaces around it', async ({ api, openApp }) => {
  const { email } = await api.createProfessional();
  const page = await openApp(null, '/sign-in');
  await signIn(page, `${email.toUpperCase()} `, PASSWORD);
  await expect(page.getByRole('tab', { name: 'Offers' })).toBeVisible();
});

test('a wrong password is refused with a message', async ({ api, openApp }) => {
  const { email } = await api.signUp('professional');
  const page = await openApp(null, '/sign-in');
  await signIn(page, email, 'not the password');
  await expect(page.getByText('The e-mail or password is incorrect.')).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({ api, openApp }) => {
  const { email } = await api.createProfessional();
  const page = await openApp(null, '/sign-in');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect.poll(() => findResetCode(page, email)).toBeDefined();

  await getField(page, 'Code').fill((await findResetCode(page, email))!);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Change password').click();

  await expect(page.getByRole('tab', { name: 'Offers' })).toBeVisible();
});

test('a changed password signs in after signing out', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/settings');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, nurse.email, NEW_PASSWORD);

  await expect(page.getByRole('tab', { name: 'Offers' })).toBeVisible();
});

test('the language is applied at once and saved to the account', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect.poll(async () => (await getMe({ client: nurse.client })).data.locale).toBe('fr');
});

test('the notification toggle is saved to the account', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/settings');
  await page.getByRole('switch', { name: /^Notifications/ }).click();
  await expect
    .poll(async () => (await getMe({ client: nurse.client })).data.pushEnabled)
    .toBe(false);
});

test('Download my data shares a ZIP file', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();
  expect((await download).suggestedFilename()).toMatch(/^wardline-.*\.zip$/);
});

test('an edited profile is saved and shown on the Profile tab', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/profile');
  await page.getByRole('button', { name: /Edit profile/ }).click();
  await getField(page, 'Last name').fill('N’Diaye');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Zoé N’Diaye')).toBeVisible();
  expect((await getProfile({ client: nurse.client })).data.lastName).toBe('N’Diaye');
});

test('a phone number without a country code is read in the device’s country', async ({
  api,
  openApp,
}) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/profile-edit', { locale: 'en-BE' });

  await getField(page, 'Phone').fill('0470 12 34 56');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await getProfile({ client: nurse.client })).data.phone)
    .toBe('+32470123456');
});

test('leaving an edited form asks first and keeps the text', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/profile');
  await page.getByRole('button', { name: /Edit profile/ }).click();
  await getField(page, 'Last name').fill('N’Diaye');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Last name')).toHaveValue('N’Diaye');
});

test('the last manager is warned that deletion closes the institution', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createManager(), '/settings');
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('last manager of Clinique des Cèdres');
});

test('acceptance check 12: deletion signs out and records deletionRequestedAt', async ({
  api,
  openApp,
}) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/settings');
  await getButton(page, 'Delete account').click();
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'DELETE');

  await getButton(page, 'Delete my account').click();

  expect(await (await response).json()).toEqual({ deletionRequestedAt: expect.any(String) });
  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();
  await expect(getMe({ client: nurse.client })).rejects.toMatchObject({ status: 401 });
  await getButton(page, 'Back to sign in').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
