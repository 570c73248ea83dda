import { getMe, signOut } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { readStorage, waitUntilCached } from './support/storage';

test('a revoked session returns to Sign in and clears the device', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { department: 'Neonatology' });
  const page = await openApp(nurse, '/offers');
  await waitUntilCached(page, 'Neonatology');

  await signOut({ client: nurse.client });

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  const storage = await readStorage(page);
  expect(storage).not.toContain(nurse.token);
  expect(storage).not.toContain('Neonatology');
});

test('signing out offline revokes the session on reconnection', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getMe({ client: nurse.client, throwOnError: false })).status)
    .toBe(401);
});

test('a 401 at start-up returns to Sign in', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  await signOut({ client: nurse.client });

  const page = await openApp(nurse, '/schedule');

  await expect(page).toHaveURL('/sign-in');
});

test("one account's cached offers are never shown to the next", async ({ api, openApp }) => {
  const manager = await api.createManager();
  const firstNurse = await api.createMember(manager);
  const secondNurse = await api.createMember(await api.createManager());
  await api.publishOffer(manager, { department: 'Neonatology' });
  const page = await openApp(firstNurse, '/offers');
  await waitUntilCached(page, 'Neonatology');
  await signOut({ client: firstNurse.client });

  // With the feed failing, any offer on screen could only come from the cache.
  await page.route(`${process.env.E2E_API_URL}/offers*`, (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.getByLabel('E-mail').fill(secondNurse.email);
  await page.getByLabel('Password', { exact: true }).fill(secondNurse.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(page.getByText('Neonatology')).toHaveCount(0);
});

test('a signed-out visitor is sent to Sign in', async ({ openApp }) => {
  await expect(await openApp(null, '/manager/team')).toHaveURL('/sign-in');
});

test("a professional cannot open a manager's screen", async ({ api, openApp }) => {
  await expect(await openApp(await api.createProfessional(), '/manager/team')).toHaveURL('/offers');
});

test('a professional without a profile is sent to Profile setup', async ({ api, openApp }) => {
  await expect(await openApp(await api.signUp('professional'), '/offers')).toHaveURL(
    '/profile-setup',
  );
});

test('a manager without an institution is sent to Institution setup', async ({ api, openApp }) => {
  await expect(await openApp(await api.signUp('manager'), '/manager/offers')).toHaveURL(
    '/manager/setup',
  );
});

test('Settings opens before setup is complete', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('manager'), '/settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an unknown link leads back home', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/unknown');

  await page.getByRole('button', { name: 'Go to home' }).click();

  await expect(page).toHaveURL('/offers');
});
