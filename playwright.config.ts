import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/stack/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/playwright',
  reporter: 'list',
  // Every test starts from an empty database, which they all share.
  workers: 1,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
});
