import {
  test as baseTest,
  expect,
  type Page,
  type Request,
  type WebSocket,
} from '@playwright/test';

import type { Session } from '@/lib/api/generated';

import { api } from './api';
import { PagePool, type PageOptions } from './page-pool';

export { createEmail, getFutureDate, PASSWORD } from './api';
export { expect };

interface Fixtures {
  api: typeof api;
  /** Opens `route` in a page with its own storage, signed in as `session` unless it is null. */
  openApp: (session: Session | null, route: string, options?: PageOptions) => Promise<Page>;
}

interface WorkerFixtures {
  pagePool: PagePool;
}

function isForeignUrl(url: string) {
  const ownHosts = [process.env.E2E_API_URL!, process.env.E2E_PREVIEW_URL!].map(
    (ownUrl) => new URL(ownUrl).host,
  );
  const { protocol, host } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !ownHosts.includes(host);
}

function listStorageItems(session: Session | null) {
  const value = JSON.stringify(session && { token: session.token, userId: session.user.id });
  return [
    { name: 'wardline.session', value },
    { name: 'wardline.api-url', value: process.env.E2E_API_URL! },
  ];
}

export function createStorageState(session: Session | null) {
  const origin = process.env.E2E_PREVIEW_URL!;
  return { cookies: [], origins: [{ origin, localStorage: listStorageItems(session) }] };
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  api: async ({}, use) => use(api),

  pagePool: [async ({ browser }, use) => use(new PagePool(browser)), { scope: 'worker' }],

  // Every test that opens the app fails on an uncaught exception or a request to another host.
  openApp: async ({ pagePool }, use, testInfo) => {
    const pages: Page[] = [];
    const requestedUrls: string[] = [];
    const uncaughtErrors: Error[] = [];
    const recordUrl = (request: Request | WebSocket) => requestedUrls.push(request.url());
    const recordError = (error: Error) => uncaughtErrors.push(error);

    await use(async (session, route, options) => {
      const page = await pagePool.acquirePage(listStorageItems(session), options);
      pages.push(page);
      page.context().on('request', recordUrl);
      page.on('websocket', recordUrl).on('pageerror', recordError);
      await page.goto(route);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      }
      await pagePool.releasePage(page);
      page.context().off('request', recordUrl);
      page.off('websocket', recordUrl).off('pageerror', recordError);
    }
    expect(requestedUrls.filter(isForeignUrl), 'requests to other hosts').toEqual([]);
    expect(uncaughtErrors, 'uncaught exceptions').toEqual([]);
  },
});
