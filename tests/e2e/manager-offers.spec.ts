import type { Page } from '@playwright/test';

import { listOffers, type OfferStatus } from '@/lib/api/generated';

import type { ManagerAccount } from './support/api';
import { fillOfferForm, getButton } from './support/controls';
import { expect, getFutureDate, test } from './support/fixtures';
import { FIXED_OFFSET_ZONE, getShiftTimes } from './support/shift-times';

async function fetchOffers({ client }: ManagerAccount, status?: OfferStatus) {
  return (await listOffers({ client, query: { status } })).data.items;
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function expectToast(page: Page, message: string) {
  await expect(page.getByRole('status').filter({ hasText: message }).first()).toBeVisible();
}

test('the form shows the duration and the number of recipients', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.createMember(manager);
  const page = await openApp(manager, '/manager/offer/new');

  await fillOfferForm(page);

  await expect(page.getByText('7 h 30 · starts in')).toBeVisible();
  await expect(page.getByText('1 nurse in your network will be notified.')).toBeVisible();
});

test('a manager publishes an offer with notes, a rate and a break', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/offer/new');

  await fillOfferForm(page);
  await page.getByRole('radio', { name: 'Overtime' }).click();
  await getButton(page, 'Increase Seats').click();
  await getButton(page, 'Notes, pay and repeat').click();
  await page.getByLabel('Notes', { exact: true }).fill('Report to ward B');
  await page.getByLabel('Hourly rate').fill('32,5');
  await page.getByLabel('Unpaid break').fill('30');
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();

  await expect(page.getByText('No applicants yet')).toBeVisible();
  expect(await fetchOffers(manager)).toMatchObject([
    {
      status: 'open',
      department: 'Geriatrics',
      type: 'overtime',
      seats: 2,
      notes: 'Report to ward B',
      hourlyRateCents: 3250,
      breakMinutes: 30,
    },
  ]);
});

test('a manager saves a draft, edits it and publishes it', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/offer/new');

  await fillOfferForm(page);
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('End', { exact: true }).fill('20:00');
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('08:00 – 20:00')).toBeVisible();
  await getButton(page, 'Publish').click();

  await expect(page.getByText(/by Claire Fontaine/)).toBeVisible();
  expect(await fetchOffers(manager)).toMatchObject([{ status: 'open', durationMinutes: 720 }]);
});

test('a manager cancels an offer, which moves to Cancelled', async ({ api, openApp }) => {
  const manager = await api.createManager();
  await api.publishOffer(manager);
  const page = await openApp(manager, '/manager/offers');

  await page.getByRole('button', { name: /Cardiology/ }).click();
  await chooseMenuAction(page, 'Cancel offer');
  await page
    .getByRole('dialog', { name: 'Cancel this offer?' })
    .getByRole('button', { name: 'Cancel offer' })
    .click();
  await expectToast(page, 'Offer cancelled');
  await getButton(page, 'Back').click();

  await expect(page.getByText('No open offers')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cancelled' }).click();
  await expect(page.getByRole('button', { name: /Cardiology/ })).toBeVisible();
});

test('a manager deletes a draft', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const draft = await api.createDraftOffer(manager);
  const page = await openApp(manager, `/manager/offer/${draft.id}`);

  await chooseMenuAction(page, 'Delete draft');
  await page
    .getByRole('dialog', { name: 'Delete this draft?' })
    .getByRole('button', { name: 'Delete draft' })
    .click();

  await expect(page).toHaveURL('/manager/offers');
  expect(await fetchOffers(manager)).toEqual([]);
});

test('a manager duplicates an offer to another date', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const offer = await api.publishOffer(manager, { seats: 4 });
  const page = await openApp(manager, `/manager/offer/${offer.id}`);

  await chooseMenuAction(page, 'Duplicate');
  await page.getByLabel('Date', { exact: true }).fill(getFutureDate(6));
  await getButton(page, 'Publish').click();

  await expectToast(page, 'Offer published');
  expect(await fetchOffers(manager, 'open')).toMatchObject([
    { id: offer.id },
    { department: 'Cardiology', seats: 4 },
  ]);
});

test('a recent offer is repeated in three taps from the Offers tab', async ({ api, openApp }) => {
  const manager = await api.createManager({ timeZone: FIXED_OFFSET_ZONE });
  const { date, startTime, endTime } = getShiftTimes(12);
  await api.publishOffer(manager, {
    department: 'Emergency',
    date: getFutureDate(5),
    startTime,
    endTime,
  });
  const page = await openApp(manager, '/manager/offers');

  await getButton(page, 'New offer').click();
  await page.getByRole('checkbox', { name: `Emergency ${startTime}` }).click();
  await getButton(page, 'Publish').click();

  await expectToast(page, 'Offer published');
  const [repeat] = await fetchOffers(manager, 'open');
  expect(repeat).toMatchObject({ department: 'Emergency', start: `${date}T${startTime}:00+09:00` });
});

test('a manager publishes a series on chosen weekdays', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/offer/new');

  await fillOfferForm(page);
  await getButton(page, 'Notes, pay and repeat').click();
  await page.getByRole('switch', { name: /^Repeat/ }).click();
  await page
    .getByRole('group', { name: 'Days' })
    .getByRole('checkbox', { checked: false })
    .first()
    .click();
  await page.getByLabel('Until', { exact: true }).fill(getFutureDate(16));
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish 4 offers').click();

  await expect(page.getByRole('checkbox', { name: 'Open 4' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Geriatrics/ })).toHaveCount(4);
});

test('a retry after a lost response publishes one offer, with the later edit', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const page = await openApp(manager, '/manager/offer/new');
  await fillOfferForm(page);
  await page.route(
    `${process.env.E2E_API_URL}/offers`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.getByLabel('Department', { exact: true }).fill('Oncology');
  await getButton(page, 'Publish').click();

  await expectToast(page, 'Offer published');
  expect(await fetchOffers(manager)).toMatchObject([{ status: 'open', department: 'Oncology' }]);
});

test('the agreed terms are locked once someone has applied', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const offer = await api.publishOffer(manager);
  await api.applyToOffer(await api.createMember(manager), offer);

  const page = await openApp(manager, `/manager/offer/${offer.id}/edit`);

  await expect(page.getByText(/People have applied, so/)).toBeVisible();
  await expect(page.getByLabel('Department', { exact: true })).not.toBeEditable();
  await expect(page.getByLabel('Start', { exact: true })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Increase Seats' })).toBeEnabled();
});

test('leaving a form with unsaved input asks first', async ({ api, openApp }) => {
  const page = await openApp(await api.createManager(), '/manager/offers');
  await getButton(page, 'New offer').click();
  await fillOfferForm(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Department', { exact: true })).toHaveValue('Geriatrics');
});
