// Usage: npm run screenshots -- [FILTER...] [--language=en|fr] [--readme]
// A FILTER is a route (/offer/[id]), an account (manager) or a screen (nurse/feed).
// Also runs axe on each state, and exits with status 1 on a violation.
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';
import { zLocale } from '@/lib/api/generated/zod.gen';
import playwrightConfig from '@/playwright.config';
import { findUnlistedRoutes, getScreens } from '@/tests/e2e/screens';
import { type AccountName, accountNames } from '@/tests/e2e/screens/accounts';
import type { Screen } from '@/tests/e2e/screens/screen';
import { startServers } from '@/tests/e2e/support/global-setup';

import { captureScreens, NOW } from './capture-screens';
import { type Capture, createSheetWriter } from './contact-sheet';
import { writeReadmeImages } from './readme-images';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

// The accounts of one group are captured in turn, and the groups in parallel.
const accountGroups: Record<string, AccountName[]> = {
  professional: ['nurse'],
  manager: ['manager'],
  onboarding: accountNames.filter((name) => name !== 'nurse' && name !== 'manager'),
};

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' }, readme: { type: 'boolean' } },
});

function selectScreens(accountName: AccountName): Screen[] {
  return getScreens(accountName).filter(
    ({ name, route }) =>
      filters.length === 0 ||
      [route, accountName, `${accountName}/${name}`].some((key) => filters.includes(key)),
  );
}

const axeTotals = { captureCount: 0, violationCount: 0 };

function reportAxeResult(captureName: string, violations: string[]): void {
  axeTotals.captureCount += 1;
  axeTotals.violationCount += violations.length;
  for (const violation of violations) console.error(`${captureName}: ${violation}`);
}

async function captureGroup(browser: Browser, groupName: string, language: Locale): Promise<void> {
  const pathPrefix = path.join(OUTPUT_DIRECTORY, `${groupName}-${language}`);
  const stateSheets = createSheetWriter(pathPrefix);
  const largeTextSheets = createSheetWriter(`${pathPrefix}-large-text`);
  for (const accountName of accountGroups[groupName]!) {
    const screens = selectScreens(accountName);
    if (screens.length === 0) continue;
    await captureScreens(browser, {
      accountName,
      language,
      screens,
      onVariants: stateSheets.add,
      onLargeText: (capture: Capture) => largeTextSheets.add([capture]),
      onAxeResult: reportAxeResult,
    });
  }
  await Promise.all([stateSheets.flush(), largeTextSheets.flush()]);
}

async function writeSheets(browser: Browser): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  // The language is also an account setting, so one account cannot show both at once.
  for (const language of options.language ? [zLocale.parse(options.language)] : zLocale.options) {
    await Promise.all(
      Object.keys(accountGroups).map((groupName) => captureGroup(browser, groupName, language)),
    );
  }
  const { captureCount, violationCount } = axeTotals;
  console.log(`axe found ${violationCount} violations in ${captureCount} captures`);
  if (violationCount > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  const unlistedRoutes = findUnlistedRoutes();
  if (unlistedRoutes.length > 0) {
    throw new Error(`Routes missing from tests/e2e/screens: ${unlistedRoutes.join(', ')}`);
  }
  if (accountNames.flatMap(selectScreens).length === 0) {
    throw new Error(`No route, account or account/screen matches: ${filters.join(', ')}`);
  }

  const stopServers = await startServers(['-now', NOW.toISOString()]);
  try {
    const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
    await (options.readme ? writeReadmeImages : writeSheets)(browser).finally(() =>
      browser.close(),
    );
  } finally {
    await stopServers?.();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
