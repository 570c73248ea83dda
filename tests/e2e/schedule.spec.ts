import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getAlertPreferences, getMembership, setUnavailability } from '@/lib/api/generated';
import { addMonthsToMonth, getWallMonth } from '@/lib/format/months';

import { expect, getFutureDate, test } from './support/fixtures';

function getDateOfNextMonth(day: number) {
  return `${addMonthsToMonth(getWallMonth(getFutureDate(0)), 1)}-${day}`;
}

function getCalendarDay(page: Page, day: number) {
  const name = format(parseISO(getDateOfNextMonth(day)), 'EEEE d MMMM');
  return page.getByRole('radio', { name });
}

async function selectDayOfNextMonth(page: Page, day: number) {
  await page.getByRole('button', { name: 'Show the month' }).click();
  await expect(page.getByRole('radio', { name: /, Today/ })).toBeVisible();
  // The calendar already shows that month if it began while the tests were running.
  if (await getCalendarDay(page, day).isHidden()) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  await getCalendarDay(page, day).click();
}

test('the month view marks confirmed and applied days and totals the hours', async ({
  api,
  openApp,
}) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const shift = await api.publishOffer(manager, { date: getDateOfNextMonth(10) });
  await api.confirmShift(manager, nurse, shift);
  await api.applyToOffer(nurse, await api.publishOffer(manager, { date: getDateOfNextMonth(12) }));
  const page = await openApp(nurse, '/schedule');

  await selectDayOfNextMonth(page, 10);

  await expect(getCalendarDay(page, 10)).toHaveAccessibleName(/, Confirmed$/);
  await expect(getCalendarDay(page, 12)).toHaveAccessibleName(/, Applied$/);
  await expect(page.getByText('8 h confirmed')).toBeVisible();
});

test('a day leads to its offers', async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  await api.publishOffer(manager, { date: getDateOfNextMonth(10), department: 'Emergency' });
  await api.publishOffer(manager, { date: getDateOfNextMonth(11), department: 'Geriatrics' });
  const page = await openApp(nurse, '/schedule');
  await selectDayOfNextMonth(page, 10);

  await page.getByRole('button', { name: '1 offer on this day' }).click();

  await expect(page.getByRole('button', { name: /^Emergency/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Geriatrics/ })).toHaveCount(0);
});

test('a range of days is marked unavailable', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/schedule');
  await selectDayOfNextMonth(page, 10);

  await page.getByRole('button', { name: 'Mark as unavailable' }).click();
  await page.getByLabel('Until', { exact: true }).fill(getDateOfNextMonth(12));
  await page.getByRole('button', { name: 'Mark 3 days unavailable' }).click();

  await expect(page.getByRole('radio', { name: /Unavailable$/ })).toHaveCount(3);
});

test('one unavailable day is cleared without the rest of its range', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const body = { from: getDateOfNextMonth(10), to: getDateOfNextMonth(11), unavailable: true };
  await setUnavailability({ client: nurse.client, body });
  const page = await openApp(nurse, '/schedule');
  await selectDayOfNextMonth(page, 10);

  await page.getByRole('button', { name: 'Mark as available' }).click();
  await page.getByRole('button', { name: 'Mark 1 day available' }).click();

  await expect(getCalendarDay(page, 10)).not.toHaveAccessibleName(/Unavailable/);
  await expect(getCalendarDay(page, 11)).toHaveAccessibleName(/Unavailable/);
});

test('daytime quiet hours and urgent mail are saved together', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/alerts');

  await page.getByRole('switch', { name: 'E-mail urgent offers' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: '22:00 – 07:00' }).click();
  await page.getByLabel('From', { exact: true }).fill('08:30');
  await page.getByLabel('Until', { exact: true }).fill('15:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await getAlertPreferences({ client: nurse.client })).data).toEqual({
    quietHours: { startTime: '08:30', endTime: '15:00' },
    mailUrgentOffers: true,
  });
});

test('switching an institution off mutes it', async ({ api, openApp }) => {
  const nurse = await api.createMember(await api.createManager());
  const page = await openApp(nurse, '/alerts');

  await page.getByRole('switch', { name: 'Clinique des Cèdres' }).click();

  const request = { client: nurse.client, path: { id: nurse.membership.id } };
  await expect.poll(async () => (await getMembership(request)).data.muted).toBe(true);
});
