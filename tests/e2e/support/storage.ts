import { expect, type Page } from '@playwright/test';

export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The offline cache is written at most once a second. */
export async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => readStorage(page)).toContain(text);
}
