import type { Page, Route } from '@playwright/test';

import { typography } from '@/lib/theme/typography';
import { waitForFrames, waitUntilIdle } from '@/tests/e2e/screens/open-screen';
import type { ScreenState } from '@/tests/e2e/screens/screen';

const LONG_NAME =
  'Centre hospitalier intercommunal Saint-Louis-de-la-Montagne et Sainte-Marguerite-des-Trois-Fontaines';
const NAME_FIELDS = new Set(['name', 'institutionName', 'department', 'lastName', 'displayName']);
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Runs `capture` while the page is in one state, then restores the page. */
type StateRunner = (page: Page, capture: () => Promise<void>) => Promise<void>;

/** Leaves out the connectivity probe and the map's labels. */
function isScreenRequest({ origin, pathname }: URL): boolean {
  return origin === process.env.E2E_API_URL && !['/healthz', '/towns'].includes(pathname);
}

async function resetQueries(page: Page): Promise<void> {
  await page.evaluate(() => previewControls.resetQueries());
}

function createInterceptor(
  handleRoute: (route: Route) => Promise<void> | void,
  waitForState: (page: Page) => Promise<void>,
): StateRunner {
  return async (page, capture) => {
    await page.route(isScreenRequest, handleRoute);
    await resetQueries(page);
    await waitForState(page);
    await capture();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await resetQueries(page);
    await waitUntilIdle(page);
  };
}

function respondWithError(route: Route): Promise<void> {
  const json = { type: 'about:blank', title: '', status: 500, code: 'internal_error' };
  return route.fulfill({ status: 500, headers: CORS_HEADERS, json });
}

async function respondWithLongNames(route: Route): Promise<void> {
  const response = await route.fetch();
  const json: unknown = JSON.parse(await response.text(), (key, value: unknown) =>
    NAME_FIELDS.has(key) ? LONG_NAME : value,
  );
  await route.fulfill({ response, json });
}

const runOffline: StateRunner = async (page, capture) => {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !previewControls.isOnline());
  await capture();
  await page.context().setOffline(false);
  await page.waitForFunction(() => previewControls.isOnline());
  await waitUntilIdle(page);
};

const runScrolled: StateRunner = async (page, capture) => {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 10_000);
  await waitUntilIdle(page);
  await capture();
};

export const stateRunners: Record<ScreenState, StateRunner> = {
  loading: createInterceptor(() => undefined, waitForFrames),
  error: createInterceptor(respondWithError, waitUntilIdle),
  'long-names': createInterceptor(respondWithLongNames, waitUntilIdle),
  offline: runOffline,
  scrolled: runScrolled,
};

/**
 * Approximates a phone's text size setting, with the limits of components/ui/Text.tsx. The lower
 * limits of single components, such as calendar days, are not reproduced.
 */
export function buildLargeTextCss(fontScale: number): string {
  return Object.values(typography)
    .map(({ fontSize, lineHeight }) => {
      const scale = fontSize >= 20 ? Math.min(fontScale, 1.4) : fontScale;
      return `[style*="font-size: ${fontSize}px"]:not([role=tab] *, [aria-hidden=true] *) {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .concat(
      `input, textarea { font-size: ${typography.bodyLarge.fontSize * fontScale}px !important; }`,
    )
    .join('\n');
}
