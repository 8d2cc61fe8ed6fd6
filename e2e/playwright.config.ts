import {defineConfig} from '@playwright/test';
import {findChromium} from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../artifacts/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 780},
    actionTimeout: 20_000,
    // The business date must not depend on the phone's time zone.
    timezoneId: 'America/Los_Angeles',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
