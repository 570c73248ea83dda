import type { Browser, Page } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';
import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';
import {
  type AccountName,
  getContextOptions,
  sessionFactories,
} from '@/tests/e2e/screens/accounts';
import { findViolations } from '@/tests/e2e/screens/find-violations';
import {
  closeScreen,
  NEUTRAL_ROUTE,
  openScreen,
  type Visit,
  waitForFrames,
  waitUntilIdle,
} from '@/tests/e2e/screens/open-screen';
import type { Screen } from '@/tests/e2e/screens/screen';
import { createStorageState } from '@/tests/e2e/support/fixtures';

import type { Capture } from './contact-sheet';
import { buildLargeTextCss, stateRunners } from './states';

/** A Tuesday morning late in a month, so that the seed has four weeks of hours. */
export const NOW = new Date('2027-01-26T09:41:00+01:00');

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

const languages = {
  en: { locale: 'en-GB', texts: en },
  fr: { locale: 'fr-FR', texts: fr },
};

const variants = {
  regularLight: { viewport: REGULAR_PHONE, colorScheme: 'light' },
  smallLight: { viewport: SMALL_PHONE, colorScheme: 'light' },
  smallDark: { viewport: SMALL_PHONE, colorScheme: 'dark' },
  regularDark: { viewport: REGULAR_PHONE, colorScheme: 'dark' },
} as const;

/** They cover both widths and both colour schemes. */
const axeVariants = [variants.smallDark, variants.regularLight];

type Variant = (typeof variants)[keyof typeof variants];

/** Returns the variant's caption. */
async function applyVariant(page: Page, { viewport, colorScheme }: Variant): Promise<string> {
  await page.setViewportSize(viewport);
  // react-native-web loses a change of colour scheme that arrives during another render.
  await waitForFrames(page);
  await page.emulateMedia({ colorScheme });
  await waitForFrames(page);
  return `${viewport.width} ${colorScheme}`;
}

/** Leaves the page in the `regularLight` variant. */
async function captureVariants(page: Page, title: string, job: CaptureJob): Promise<void> {
  const captures: Capture[] = [];
  for (const variant of Object.values(variants)) {
    const caption = await applyVariant(page, variant);
    await waitForFrames(page);
    captures.push({
      caption: captures.length === 0 ? title : caption,
      image: await page.screenshot(),
    });
  }
  // axe runs last: its duration would turn a loading state into the slow state between captures.
  for (const variant of axeVariants) {
    const caption = await applyVariant(page, variant);
    job.onAxeResult(`${title} (${job.language}, ${caption})`, await findViolations(page));
  }
  await job.onVariants(captures);
}

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    previewControls.fontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

async function captureLargeText(page: Page, title: string): Promise<Capture> {
  const style = await page.addStyleTag({ content: buildLargeTextCss(LARGE_FONT_SCALE) });
  await setFontScale(page, LARGE_FONT_SCALE);
  await waitUntilIdle(page);
  const image = await page.screenshot();
  await style.evaluate((element) => element.parentNode?.removeChild(element));
  await setFontScale(page, 1);
  return { caption: title, image };
}

export interface CaptureJob {
  accountName: AccountName;
  language: Locale;
  screens: Screen[];
  /** Receives the four variants of one screen in one state. */
  onVariants: (captures: Capture[]) => Promise<void>;
  onLargeText: (capture: Capture) => Promise<void>;
  onAxeResult: (captureName: string, violations: string[]) => void;
}

export async function startVisit(
  browser: Browser,
  accountName: AccountName,
  language: Locale,
): Promise<Visit> {
  const { locale, texts } = languages[language];
  const session = await sessionFactories[accountName](NOW);
  const context = await browser.newContext({
    ...getContextOptions(accountName),
    baseURL: process.env.E2E_PREVIEW_URL,
    storageState: createStorageState(session),
    viewport: REGULAR_PHONE,
    timezoneId: 'Europe/Paris',
    locale,
  });
  await context.clock.setFixedTime(NOW);
  const page = await context.newPage();
  await page.goto(NEUTRAL_ROUTE);
  return { page, session, texts, now: NOW };
}

/** Visits the screens of one account in one language, in a single page. */
export async function captureScreens(browser: Browser, job: CaptureJob): Promise<void> {
  const visit = await startVisit(browser, job.accountName, job.language);
  const { page } = visit;
  for (const screen of job.screens) {
    const title = `${job.accountName}/${screen.name}`;
    try {
      await openScreen(visit, screen);
      await captureVariants(page, title, job);
      await job.onLargeText(await captureLargeText(page, title));
      for (const state of screen.states ?? []) {
        await stateRunners[state](page, () => captureVariants(page, `${title}: ${state}`, job));
      }
      await closeScreen(visit, screen);
    } catch (cause) {
      throw new Error(`Could not capture ${title} in ${job.language}`, { cause });
    }
  }
  await page.context().close();
}
