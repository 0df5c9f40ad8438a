import {defineConfig} from '@playwright/test';

import {CHROMIUM, PHONE} from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that needs its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Only a failing test waits this long, and a busy machine fails none.
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    ...PHONE,
    launchOptions: CHROMIUM,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
