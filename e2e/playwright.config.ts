import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/build.ts',
  outputDir: '../artifacts/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Real touch input is sensitive to a loaded machine. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
