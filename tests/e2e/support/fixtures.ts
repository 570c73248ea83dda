import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { Session } from '@/lib/api/generated';

import { api } from './api';

export { createEmail, getFutureDate, PASSWORD } from './api';
export { expect };

interface Fixtures {
  api: typeof api;
  /** Opens `route` in a new browser context, signed in as `session` unless it is null. */
  openApp: (
    session: Session | null,
    route: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

function isForeignUrl(url: string) {
  const ownHosts = [process.env.E2E_API_URL!, process.env.E2E_PREVIEW_URL!].map(
    (ownUrl) => new URL(ownUrl).host,
  );
  const { protocol, host } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !ownHosts.includes(host);
}

export function createStorageState(session: Session | null) {
  const value = JSON.stringify(session && { token: session.token, userId: session.user.id });
  const origin = process.env.E2E_PREVIEW_URL!;
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [
          { name: 'wardline.session', value },
          { name: 'wardline.api-url', value: process.env.E2E_API_URL! },
        ],
      },
    ],
  };
}

export const test = baseTest.extend<Fixtures>({
  api: async ({}, use) => use(api),

  // Every test that opens the app fails on an uncaught exception or a request to another host.
  openApp: async ({ browser }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const requestedUrls: string[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (session, route, options) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_PREVIEW_URL,
        storageState: createStorageState(session),
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => requestedUrls.push(request.url()));
      const page = await context.newPage();
      page.on('websocket', (socket) => requestedUrls.push(socket.url()));
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(route);
      return page;
    });

    for (const [index, context] of contexts.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await context.pages()[0]?.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      }
      await context.close();
    }
    expect(requestedUrls.filter(isForeignUrl), 'requests to other hosts').toEqual([]);
    expect(uncaughtErrors, 'uncaught exceptions').toEqual([]);
  },
});
