import type { Page } from '@playwright/test';

import { getFutureDate } from './api';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Fills the required fields of the offer form: Geriatrics, in three days, 08:00 to 15:30. */
export async function fillOfferForm(page: Page) {
  await page.getByLabel('Department', { exact: true }).fill('Geriatrics');
  await page.getByLabel('Date', { exact: true }).fill(getFutureDate(3));
  await page.getByLabel('Start', { exact: true }).fill('08:00');
  await page.getByLabel('End', { exact: true }).fill('15:30');
}
