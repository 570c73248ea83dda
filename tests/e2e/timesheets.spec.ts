import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { correctTimesheet, listTimesheets } from '@/lib/api/generated';
import { startDevServer } from '@/tests/support/dev-server';

import { api, createApiClient } from './support/api';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

// A timesheet needs a shift that has ended, so these tests set the clock of a server of their own,
// one test at a time.
test.describe.configure({ mode: 'default' });

let sharedApiUrl: string | undefined;
let devServer: Awaited<ReturnType<typeof startDevServer>>;

test.beforeAll(async () => {
  devServer = await startDevServer(['-seed=false']);
  sharedApiUrl = process.env.E2E_API_URL;
  process.env.E2E_API_URL = devServer.apiUrl;
});

test.afterAll(async () => {
  process.env.E2E_API_URL = sharedApiUrl;
  await devServer.stop();
});

/** Creates a nurse with a pending timesheet for 07:00 to 14:30 on each of `dates`, in March 2025. */
async function createWorkedShifts(dates: string[]) {
  const devClient = createApiClient();
  await devClient.put({ url: '/dev/clock', body: { now: '2025-03-01T12:00:00Z' } });
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  for (const date of dates) {
    const offer = await api.publishOffer(manager, { date, startTime: '07:00', endTime: '14:30' });
    await api.confirmShift(manager, nurse, offer);
  }
  await devClient.put({ url: '/dev/clock', body: { now: '2025-03-10T12:00:00Z' } });
  await devClient.post({ url: '/dev/jobs/run' });
  const { data } = await listTimesheets({ client: manager.client, query: { month: '2025-03' } });
  return { manager, nurse, timesheet: data.items[0]! };
}

async function openPendingMonth(page: Page) {
  await getButton(page, 'Open that month').click();
  await expect(page.getByRole('heading', { name: 'March 2025' })).toBeVisible();
}

async function downloadCsvRows(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for payroll' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  return csv.split('\r\n').map((line) => line.split(/[,;]/));
}

test('a professional corrects the hours of a worked shift', async ({ openApp }) => {
  const { nurse, timesheet } = await createWorkedShifts(['2025-03-04']);
  const page = await openApp(nurse, `/offer/${timesheet.offerId}`);

  await getButton(page, 'See my hours').click();
  await getButton(page, 'Correct my hours').click();
  await page.getByLabel('End', { exact: true }).fill('15:20');
  await page.getByLabel('Break in minutes').fill('20');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Corrected by you')).toBeVisible();
  await expect(page.getByText('07:00 – 15:20')).toBeVisible();
});

test('an approval appears on the professional’s open timesheet', async ({ openApp }) => {
  const { manager, nurse, timesheet } = await createWorkedShifts(['2025-03-04']);
  const nursePage = await openApp(nurse, `/timesheet/${timesheet.id}`);
  await expect(getButton(nursePage, 'Correct my hours')).toBeVisible();
  const managerPage = await openApp(manager, '/manager/hours');
  await openPendingMonth(managerPage);

  await managerPage.getByRole('button', { name: /^Approve Zoé Marchand/ }).click();

  await expect(nursePage.getByText('These hours are approved.')).toBeVisible();
});

test('the payroll export holds the corrected and approved hours', async ({ openApp }) => {
  const { manager, nurse, timesheet } = await createWorkedShifts(['2025-03-04']);
  const body = { startTime: '07:00', endTime: '15:20', breakMinutes: 20 };
  await correctTimesheet({ client: nurse.client, path: { id: timesheet.id }, body });
  const page = await openApp(manager, '/manager/hours');
  await openPendingMonth(page);
  await page.getByRole('button', { name: /^Approve Zoé Marchand/ }).click();

  const [, row] = await downloadCsvRows(page);

  expect(row?.slice(0, 2)).toEqual(['Marchand', 'Zoé']);
  expect(row?.slice(5, 9)).toEqual(['2025-03-04 07:00', '2025-03-04 15:20', '20', '480']);
});

test('a no-show can be reopened', async ({ openApp }) => {
  const { manager, timesheet } = await createWorkedShifts(['2025-03-04']);
  const page = await openApp(manager, `/timesheet/${timesheet.id}`);
  await page.getByRole('button', { name: 'Mark a no-show' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark a no-show' }).click();
  await expect(page.getByText(/^Marked absent by/)).toBeVisible();

  await page.getByRole('button', { name: 'Reopen' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen' }).click();

  await expect(page.getByRole('button', { name: /^Approve Zoé Marchand/ })).toBeEnabled();
});

test('Approve all leaves nothing to review', async ({ openApp }) => {
  const { manager } = await createWorkedShifts(['2025-03-04', '2025-03-05']);
  const page = await openApp(manager, '/manager/hours');
  await openPendingMonth(page);

  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve all' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});
