import type { Page } from '@playwright/test';

import type { Session } from '@/lib/api/generated';
import type {} from '@/dev/preview/preview-controls';

import { createApiClient } from '../support/api';
import type { Screen, Texts } from './screen';

/** An address outside every route group: going there unmounts the previous screen. */
export const NEUTRAL_ROUTE = '/unknown';

export interface Visit {
  page: Page;
  session: Session | null;
  texts: Texts;
  now: Date;
}

export async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
}

/** A response can start a dependent request, so the page must be idle on two successive checks. */
export async function waitUntilIdle(page: Page): Promise<void> {
  for (let checkIndex = 0; checkIndex < 2; checkIndex += 1) {
    await waitForFrames(page);
    await page.waitForFunction(
      () =>
        document.querySelector('[role=main]') &&
        !previewControls.isFetching() &&
        !document.querySelector('[role=progressbar]:not([aria-valuenow])') &&
        Array.from(document.images).every((image) => image.complete),
    );
  }
}

async function buildHref({ session, now }: Visit, screen: Screen): Promise<string> {
  const suffix = screen.query ? `?${screen.query}` : '';
  if (!screen.findId) return screen.route + suffix;
  const id = await screen.findId(createApiClient(session?.token), now);
  if (!id) throw new Error(`The seed has no id for screen ${screen.name} (${screen.route})`);
  return screen.route.replace('[id]', id) + suffix;
}

async function pressControl(page: Page, label: string): Promise<void> {
  const name = label.split('{{')[0];
  const control = (['button', 'radio', 'checkbox', 'switch'] as const)
    .map((role) => page.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator));
  await control.first().click();
}

/** Shows `screen` in a page that is on NEUTRAL_ROUTE. */
export async function openScreen(visit: Visit, screen: Screen): Promise<void> {
  const { page, texts } = visit;
  await waitUntilIdle(page);
  await page.evaluate((href) => previewControls.replaceRoute(href), await buildHref(visit, screen));
  await waitUntilIdle(page);
  for (const label of screen.getPresses?.(texts) ?? []) {
    await pressControl(page, label);
    await waitUntilIdle(page);
  }
}

export async function closeScreen({ page }: Visit, screen: Screen): Promise<void> {
  if (screen.hasUnsavedChanges) await page.goto(NEUTRAL_ROUTE);
  else await page.evaluate((href) => previewControls.replaceRoute(href), NEUTRAL_ROUTE);
}
