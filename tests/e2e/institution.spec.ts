import type { Page } from '@playwright/test';

import {
  acceptInvitation,
  createInvitation,
  getInstitution,
  getMe,
  updateInstitution,
} from '@/lib/api/generated';

import type { Account, ManagerAccount } from './support/api';
import { expect, test } from './support/fixtures';

async function fillSetupForm(page: Page) {
  await page.getByLabel('Your name').fill('Claire Fontaine');
  await page.getByLabel('Institution name').fill('Hôpital du Parc');
  await page.getByRole('button', { name: 'Kind' }).click();
  await page.getByRole('radio', { name: 'Hospital' }).click();
  await page.getByRole('button', { name: 'Sector' }).click();
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByLabel('Phone').fill('02 99 00 00 00');
  await page.getByLabel('Address').fill('12 rue de Paris, 35000 Rennes');
  await expect(page.getByText('The pin is at the centre of Rennes')).toBeVisible();
}

async function confirmPinAndSave(page: Page) {
  await page.getByRole('button', { name: 'Confirm the pin' }).click();
  await page.getByRole('button', { name: 'Save and get my code' }).click();
  await expect(page.getByRole('heading', { name: 'Invite your staff' })).toBeVisible();
}

async function readInstitution({ client }: Account) {
  const id = (await getMe({ client })).data.institutionId!;
  return (await getInstitution({ client, path: { id } })).data;
}

async function addCoManager({ client, institution }: ManagerAccount, colleague: Account) {
  const { code } = (await createInvitation({ client, path: { id: institution.id } })).data;
  await acceptInvitation({ client: colleague.client, body: { code } });
}

test('acceptance check 3: saving an institution shows a code without ambiguous characters', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.signUp('manager'), '/');
  await fillSetupForm(page);

  await confirmPinAndSave(page);

  await expect(page.getByTestId('code')).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('refuses to save until the pin is confirmed', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('manager'), '/');
  await fillSetupForm(page);

  await page.getByRole('button', { name: 'Save and get my code' }).click();

  await expect(page.getByText('Confirm the pin so that staff nearby can find you.')).toBeVisible();
});

test('saves the pin where it was dragged', async ({ api, openApp }) => {
  const manager = await api.signUp('manager');
  const page = await openApp(manager, '/');
  await fillSetupForm(page);
  const pin = page.getByRole('img', { name: 'The institution’s pin' });

  await pin.hover();
  const { x, y, width, height } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 60, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await confirmPinAndSave(page);

  // 60 points west of Rennes (48.112, -1.674) is about 2 km.
  const { lat, lon } = await readInstitution(manager);
  expect(lat).toBeCloseTo(48.112, 2);
  expect(lon).toBeCloseTo(-1.702, 2);
});

test('saves the pin at the device’s position', async ({ api, openApp }) => {
  const manager = await api.signUp('manager');
  const page = await openApp(manager, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 48.12, longitude: -1.69 },
  });
  await fillSetupForm(page);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('The pin is at the centre of Rennes')).toBeHidden();
  await confirmPinAndSave(page);

  expect(await readInstitution(manager)).toMatchObject({ lat: 48.12, lon: -1.69 });
});

test('keeps the pin when only the street is corrected', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/institution-edit');
  await expect(page.getByText('Pin confirmed')).toBeVisible();

  const suggestions = page.waitForResponse(/geocode\?address=6/);
  await page.getByLabel('Address').fill('6 rue des Cèdres, Nantes');
  await suggestions;
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await readInstitution(manager)).toMatchObject({
    address: '6 rue des Cèdres, Nantes',
    lat: 47.218,
    lon: -1.554,
  });
});

test('keeps a field that changed elsewhere while the form was open', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/institution-edit');
  await page.getByLabel('Institution name').fill('Clinique du Lac');
  const path = { id: manager.institution.id };
  await updateInstitution({ client: manager.client, path, body: { phone: '+33299000001' } });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await readInstitution(manager)).toMatchObject({
    name: 'Clinique du Lac',
    phone: '+33299000001',
  });
});

test('copies the join code', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/institution', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('button', { name: 'Copy the code' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(manager.institution.joinCode);
});

test('replaces the join code', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/institution');

  await page.getByRole('button', { name: /Replace the join code/ }).click();
  await page.getByRole('button', { name: 'Replace the code' }).click();

  await expect(page.getByTestId('code')).not.toHaveText(manager.institution.joinCode!);
});

test('makes an invited colleague a co-manager', async ({ api, openApp }) => {
  const managerPage = await openApp(await api.createManager(), '/manager/co-managers');
  await managerPage.getByRole('button', { name: 'Invite a co-manager' }).click();
  const code = await managerPage.getByTestId('code').innerText();
  const page = await openApp(await api.signUp('manager'), '/');

  await page.getByRole('button', { name: /Invited by a colleague/ }).click();
  await page.getByLabel('Invitation code', { exact: true }).fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Paul Girard');
  await page.getByRole('button', { name: 'Become a co-manager' }).click();

  await page.getByRole('tab', { name: 'Institution' }).click();
  await expect(page.getByText('2 managers')).toBeVisible();
});

test('removes a co-manager', async ({ api, openApp }) => {
  const [manager, colleague] = await Promise.all([api.createManager(), api.signUp('manager')]);
  await addCoManager(manager, colleague);
  const page = await openApp(manager, '/manager/co-managers');

  await page.getByRole('button', { name: `Remove ${colleague.email}` }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('heading', { name: '1 manager' })).toBeVisible();
});

test('returns to setup after a manager leaves', async ({ api, openApp }) => {
  const [manager, colleague] = await Promise.all([api.createManager(), api.signUp('manager')]);
  await addCoManager(manager, colleague);
  const page = await openApp(colleague, '/manager/institution');

  await page.getByRole('button', { name: /Co-managers/ }).click();
  await page.getByRole('button', { name: 'Stop managing this institution' }).click();
  await page.getByRole('button', { name: 'Stop managing', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Your institution' })).toBeVisible();
});

test('offers the last manager no way to leave', async ({ api, openApp }) => {
  const page = await openApp(await api.createManager(), '/manager/co-managers');

  await expect(page.getByRole('heading', { name: '1 manager' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove|Stop managing/ })).toHaveCount(0);
});
