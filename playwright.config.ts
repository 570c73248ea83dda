import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './tests/e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // A test often waits for a timer or an animation, so 2 cores can serve 3 workers.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    launchOptions: {
      // Without a GPU, Chromium would emulate one, which is slower than software compositing.
      args: ['--disable-gpu'],
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        which.sync('chromium-browser', { nothrow: true }) ??
        undefined,
    },
  },
});
