import type { Page } from '@playwright/test';

import { fillOfferForm, getButton } from './support/controls';
import { expect, getFutureDate, test } from './support/fixtures';

const dayShift = { startTime: '08:00', endTime: '16:00' };
const lateShift = { startTime: '14:00', endTime: '22:00' };

function getOfferCard(page: Page, department: string) {
  return page.getByRole('button', { name: new RegExp(`^${department},`) });
}

test('acceptance check 8: an accepted nurse sees a published offer, a non-member does not', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const member = await api.createMember(manager);
  const nonMember = await api.createMember(await api.createManager());
  const managerPage = await openApp(manager, '/manager/offers');

  await getButton(managerPage, 'New offer').click();
  await fillOfferForm(managerPage);
  await managerPage.getByRole('radio', { name: 'Overtime' }).click();
  await getButton(managerPage, 'Publish').click();
  await expect(managerPage.getByText('No applicants yet')).toBeVisible();

  const memberPage = await openApp(member, '/offers');
  await expect(getOfferCard(memberPage, 'Geriatrics')).toHaveAccessibleName(
    /Clinique des Cèdres, .*08:00 – 15:30, Overtime, Nurse, 1 seat left/,
  );
  const nonMemberPage = await openApp(nonMember, '/offers');
  await expect(nonMemberPage.getByText('No open offers right now')).toBeVisible();
});

test('acceptance check 9: Apply is refused for a shift that overlaps a confirmed one', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.confirmShift(manager, nurse, await api.publishOffer(manager, dayShift));
  await api.publishOffer(manager, lateShift);
  const page = await openApp(nurse, '/offers');

  await getOfferCard(page, 'Cardiology').click();

  await expect(page.getByRole('alert')).toContainText('overlaps one of your confirmed shifts');
  await expect(getButton(page, 'Apply')).toBeDisabled();
});

test('the server refuses an overlapping Apply from an outdated screen', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, lateShift);
  const page = await openApp(nurse, '/offers');
  await page.routeWebSocket(/\/ws$/, () => undefined);
  await page.reload();
  await getOfferCard(page, 'Cardiology').click();
  await expect(getButton(page, 'Apply')).toBeEnabled();
  await api.confirmShift(manager, nurse, await api.publishOffer(manager, dayShift));

  await getButton(page, 'Apply').click();

  await expect(page.getByRole('status')).toContainText('This shift overlaps a confirmed shift.');
  await expect(getButton(page, 'Apply')).toBeDisabled();
});

test('the type, date and institution filters narrow the feed together', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const otherManager = await api.createManager({ name: 'Hôpital du Port' });
  const nurse = await api.createMember(manager);
  await api.acceptMembership(otherManager, await api.requestMembership(nurse, otherManager));
  const match = { type: 'overtime', date: getFutureDate(5) } as const;
  await api.publishOffer(manager, { ...match, department: 'Emergency' });
  await api.publishOffer(manager, { ...match, type: 'replacement' });
  await api.publishOffer(manager, { ...match, date: getFutureDate(9) });
  await api.publishOffer(otherManager, match);
  const page = await openApp(nurse, '/offers');
  await expect(page.getByText('4 open for you')).toBeVisible();

  await getButton(page, 'Type').click();
  await page.getByRole('radio', { name: 'Overtime' }).click();
  await getButton(page, 'Institution').click();
  await page.getByRole('radio', { name: 'Clinique des Cèdres' }).click();
  await getButton(page, 'Dates').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(match.date);
  await getButton(page, 'Show offers').click();

  await expect(page.getByText('1 matches your filters')).toBeVisible();
  await expect(getOfferCard(page, 'Emergency')).toBeVisible();
  await expect(getOfferCard(page, 'Cardiology')).toHaveCount(0);
});

test('an application is marked in the feed', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager);
  const page = await openApp(nurse, '/offers');
  await getOfferCard(page, 'Cardiology').click();

  await getButton(page, 'Apply').click();

  await expect(getButton(page, 'Withdraw application')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getOfferCard(page, 'Cardiology')).toHaveAccessibleName(/Applied$/);
});

test('a withdrawn application can be sent again', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const offer = await api.publishOffer(manager);
  await api.applyToOffer(nurse, offer);
  const page = await openApp(nurse, `/offer/${offer.id}`);

  await getButton(page, 'Withdraw application').click();
  await getButton(page, 'Withdraw').click();

  await expect(page.getByText('You withdrew your application.')).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeEnabled();
});

test('instant booking confirms the shift and puts it in the schedule', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { instantBooking: true });
  const page = await openApp(nurse, '/offers');
  await getOfferCard(page, 'Cardiology').click();

  await getButton(page, 'Apply').click();
  await getButton(page, 'Book this shift').click();

  const confirmation = page.getByRole('dialog', { name: 'Shift confirmed' });
  await confirmation.getByRole('button', { name: 'See my schedule' }).click();
  await expect(page.getByRole('button', { name: /Next shift.*08:00 – 16:00/ })).toBeVisible();
});

test('a short rest after a shift at another institution is explained', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const otherManager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.acceptMembership(otherManager, await api.requestMembership(nurse, otherManager));
  const date = getFutureDate(3);
  const morning = await api.publishOffer(otherManager, {
    date,
    startTime: '07:00',
    endTime: '14:30',
  });
  await api.confirmShift(otherManager, nurse, morning);
  const night = await api.publishOffer(manager, { date, startTime: '21:00', endTime: '07:00' });

  const page = await openApp(nurse, `/offer/${night.id}`);

  await expect(
    page.getByText('Only 6 h 30 of rest after your shift that ends at 14:30'),
  ).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeEnabled();
});

test('cancelling a confirmed shift before the deadline frees the seat', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const offer = await api.publishOffer(manager);
  await api.confirmShift(manager, nurse, offer);
  const page = await openApp(nurse, `/offer/${offer.id}`);

  await getButton(page, 'Cancel this shift').click();
  await getButton(page, 'Cancel my shift').click();

  await expect(page.getByText('Your seat on this shift was cancelled.')).toBeVisible();
  await expect(page.getByText('1 seat left')).toBeVisible();
});
