import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { testPassword } from '@/dev/test-logins';
import * as sdk from '@/lib/api/generated';
import { addMonthsToMonth, getWallMonth } from '@/lib/format/months';
import { getWallDate } from '@/lib/format/wall-clock';

import { createApiClient } from './support/api';
import { expect, getFutureDate, test } from './support/fixtures';

// A timesheet needs a shift that has ended, and the server's clock is shared by every spec. So these
// tests reopen last month's seeded timesheets, one test at a time.
test.describe.configure({ mode: 'default' });

const lastMonth = addMonthsToMonth(getWallMonth(getFutureDate(0)), -1);

async function signInSeededAccount(email: string) {
  const body = { email, password: testPassword };
  const { data } = await sdk.signIn({ client: createApiClient(), body });
  return { ...data, client: createApiClient(data.token) };
}

/** Returns the nurse's morning shift at `index`, pending and with its planned times. */
async function reopenSeededTimesheet(index: number) {
  const nurse = await signInSeededAccount('nurse@example.org');
  const manager = await signInSeededAccount('manager@example.org');
  const { client } = manager;
  const { data } = await sdk.listTimesheets({ client, query: { month: lastMonth, limit: 100 } });
  const timesheet = data.items.filter(
    ({ userId, plannedStart }) => userId === nurse.user.id && plannedStart.includes('T07:00'),
  )[index]!;
  const path = { id: timesheet.id };
  await sdk.reopenTimesheet({ client, path });
  const body = {
    startTime: '07:00',
    endTime: '14:30',
    breakMinutes: timesheet.plannedBreakMinutes,
  };
  await sdk.correctTimesheet({ client, path, body });
  return { nurse, manager, timesheet };
}

async function exportRows(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for payroll' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  return csv.split('\r\n').map((line) => line.split(/[,;]/));
}

test('corrected hours are approved and reach the payroll export', async ({ openApp }) => {
  const { nurse, manager, timesheet } = await reopenSeededTimesheet(0);
  const nursePage = await openApp(nurse, `/offer/${timesheet.offerId}`);
  await nursePage.getByRole('button', { name: 'See my hours' }).click();
  await nursePage.getByRole('button', { name: 'Correct my hours' }).click();
  await nursePage.getByLabel('End', { exact: true }).fill('15:20');
  await nursePage.getByLabel('Break in minutes').fill('20');
  await nursePage.getByRole('button', { name: 'Save' }).click();
  await expect(nursePage.getByText('Corrected by you')).toBeVisible();

  const managerPage = await openApp(manager, '/manager/hours');
  await managerPage.getByRole('button', { name: 'Previous month' }).click();
  await expect(managerPage.getByText('07:00 – 15:20')).toBeVisible();
  await managerPage
    .getByRole('button', { name: /^Approve Léa Martin/ })
    .first()
    .click();
  await expect(nursePage.getByText('These hours are approved.')).toBeVisible();

  const date = getWallDate(timesheet.start);
  const row = (await exportRows(managerPage)).find((cells) => cells[6] === `${date} 15:20`);
  expect(row?.slice(0, 2)).toEqual(['Martin', 'Léa']);
  expect(row?.slice(5, 9)).toEqual([`${date} 07:00`, `${date} 15:20`, '20', '480']);
});

test('a no-show can be reopened', async ({ openApp }) => {
  const { manager, timesheet } = await reopenSeededTimesheet(1);
  const page = await openApp(manager, `/timesheet/${timesheet.id}`);
  await page.getByRole('button', { name: 'Mark a no-show' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark a no-show' }).click();
  await expect(page.getByText(/^Marked absent by/)).toBeVisible();

  await page.getByRole('button', { name: 'Reopen' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen' }).click();

  await expect(page.getByRole('button', { name: /^Approve Léa Martin/ })).toBeEnabled();
});

test('Approve all leaves nothing to review', async ({ openApp }) => {
  await reopenSeededTimesheet(1);
  const { manager } = await reopenSeededTimesheet(2);
  const page = await openApp(manager, '/manager/hours');
  await page.getByRole('button', { name: 'Previous month' }).click();

  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve all' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});
