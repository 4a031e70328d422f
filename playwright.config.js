import { defineConfig } from '@playwright/test';
import { installBrowser, launchOptions } from './scripts/browser.js';

installBrowser();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  // An idle device hears of a change within one 5-second poll.
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    // Far from the hotel's zone, so that any use of the device's clock shows.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
