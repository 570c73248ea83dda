import type { Page } from '@playwright/test';

import { createEmail, expect, PASSWORD, test } from './support/fixtures';
import { waitUntilCached } from './support/storage';

const OFFLINE_BANNER = /Offline · last updated .*\d\d:\d\d/;

/** Cuts off the API only, so that the browser can still load the app, as a phone does from disk. */
async function blockApi(page: Page) {
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

test('acceptance check 11: offline, the cached feed shows a banner and Apply is disabled', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { department: 'Neonatology' });
  const page = await openApp(nurse, '/offers');
  const offerCard = page.getByRole('button', { name: /Neonatology/ });
  await expect(offerCard).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await offerCard.click();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeDisabled();
  await expect(getVisibleText(page, 'You need a connection to do this.')).toBeVisible();
});

test('an offer that was never opened is readable after a cold start offline', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { department: 'Neonatology', notes: 'Bring your badge.' });
  const page = await openApp(nurse, '/offers');
  await waitUntilCached(page, 'Neonatology');

  await blockApi(page);
  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await page.getByRole('button', { name: /Neonatology/ }).click();
  await expect(page.getByText('Bring your badge.')).toBeVisible();
});

test('a schedule that was never opened is readable after a cold start offline', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.confirmShift(
    manager,
    nurse,
    await api.publishOffer(manager, { department: 'Dialysis' }),
  );
  const page = await openApp(nurse, '/offers');
  await waitUntilCached(page, 'Dialysis');

  await blockApi(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Schedule' }).click();

  await expect(page.getByRole('button', { name: /Confirmed Dialysis/ })).toBeVisible();
});

test('the cached feed paints before any request returns', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { department: 'Neonatology' });
  const page = await openApp(nurse, '/offers');
  await waitUntilCached(page, 'Neonatology');

  await page.route(`${process.env.E2E_API_URL}/**`, () => undefined);
  await page.reload();

  await expect(page.getByRole('button', { name: /Neonatology/ })).toBeVisible();
  await expect(page.getByText('could not be refreshed')).toBeHidden();
});

test('reconnecting refreshes the feed', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(await api.createMember(manager), '/offers');
  await waitUntilCached(page, 'listOffers');
  await blockApi(page);
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await api.publishOffer(manager, { department: 'Neonatology' });

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: /Neonatology/ })).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('an unreachable server leaves the form filled and shows an error', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null, '/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await blockApi(page);

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Wardline can’t be reached.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

test('a slow server shows a spinner, then a retry message', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/offers');
  await page.route(`${process.env.E2E_API_URL}/notifications*`, () => undefined);

  await page.getByRole('button', { name: 'Notifications' }).click();

  await expect(page.getByText('This is taking longer than usual')).toBeVisible();
  await expect(page.getByText('This is taking too long.')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
