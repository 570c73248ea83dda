import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

const BLANK_ROUTE = '/blank.html';

export type PageOptions = Pick<
  BrowserContextOptions,
  'geolocation' | 'locale' | 'permissions' | 'reducedMotion' | 'timezoneId'
>;

type StorageItem = { name: string; value: string };

/**
 * Reuses pages, each in a context of its own. A new context starts a renderer process and compiles
 * the bundle again, which takes longer than most tests.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];
  private readonly singleUsePages = new Set<Page>();

  constructor(private readonly browser: Browser) {}

  /** Returns a blank page whose storage holds only `storageItems`. */
  async acquirePage(storageItems: StorageItem[], options: PageOptions = {}) {
    // A context's locale and time zone cannot change.
    const { geolocation, permissions, reducedMotion, ...fixedOptions } = options;
    const isSingleUse = Object.keys(fixedOptions).length > 0;
    const idlePage = isSingleUse ? undefined : this.idlePages.pop();
    const page = idlePage ?? (await this.createPage(fixedOptions));
    if (isSingleUse) this.singleUsePages.add(page);

    const context = page.context();
    await context.setGeolocation(geolocation ?? null);
    await context.clearPermissions();
    if (permissions) await context.grantPermissions(permissions);
    await page.emulateMedia({ reducedMotion: reducedMotion ?? 'no-preference' });
    await replaceStorage(page, storageItems);
    return page;
  }

  /** Unloads the app, and undoes the test's routes and offline mode. */
  async releasePage(page: Page) {
    await page.context().setOffline(false);
    await page.goto(BLANK_ROUTE);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    if (this.singleUsePages.delete(page) || (await hasMockedGlobals(page))) {
      await page.context().close();
    } else {
      this.idlePages.push(page);
    }
  }

  private async createPage(options: PageOptions) {
    const baseURL = process.env.E2E_PREVIEW_URL;
    const context = await this.browser.newContext({ baseURL, ...options });
    const page = await context.newPage();
    await page.goto(BLANK_ROUTE);
    return page;
  }
}

/** `routeWebSocket` and `clock` replace globals for the rest of the page's life. */
function hasMockedGlobals(page: Page) {
  return page.evaluate(() =>
    [WebSocket, Date].some((constructor) => !String(constructor).includes('[native code]')),
  );
}

async function replaceStorage(page: Page, storageItems: StorageItem[]) {
  await page.evaluate((items) => {
    localStorage.clear();
    for (const { name, value } of items) localStorage.setItem(name, value);
  }, storageItems);
}
