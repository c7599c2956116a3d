import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './e2e/support/browser';

const inCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'e2e/.results/tests',
  globalSetup: './e2e/support/prepare.ts',
  fullyParallel: true,
  // A worker keeps a browser and a server busy.
  workers: Math.min(Math.ceil(availableParallelism() * 0.75), 6),
  retries: inCi ? 1 : 0,
  forbidOnly: inCi,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    trace: 'on-first-retry',
  },
});
