import { expect, type Page } from '@playwright/test';

/** Resolves once the server has accepted the page's WebSocket. */
export async function waitForLiveConnection(page: Page) {
  await expect.poll(() => page.evaluate(() => globalThis.pushRecorder?.isReady)).toBe(true);
}

export function getAlertTitles(page: Page) {
  return page.evaluate(() => pushRecorder.alerts.map(({ title }) => title));
}

export function getReminderHrefs(page: Page) {
  return page.evaluate(() => pushRecorder.reminders.map(({ target }) => target.href));
}
