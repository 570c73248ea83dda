import { en } from '@/lib/i18n/en';

import { findUnlistedRoutes, getScreens } from './screens';
import { accountNames, getContextOptions, sessionFactories } from './screens/accounts';
import { findViolations } from './screens/find-violations';
import { closeScreen, NEUTRAL_ROUTE, openScreen } from './screens/open-screen';
import { expect, test } from './support/fixtures';

test('the screen list covers every route', () => {
  expect(findUnlistedRoutes()).toEqual([]);
});

for (const accountName of accountNames) {
  test(`axe finds no violation on the screens of ${accountName}`, async ({ openApp }) => {
    test.slow();
    const now = new Date();
    const session = await sessionFactories[accountName](now);
    const page = await openApp(session, NEUTRAL_ROUTE, getContextOptions(accountName));
    const visit = { page, session, texts: en, now };

    for (const screen of getScreens(accountName)) {
      await openScreen(visit, screen);
      expect.soft(await findViolations(page), screen.name).toEqual([]);
      await closeScreen(visit, screen);
    }
  });
}
