import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium';
import { PHONE_VIEWPORT } from './support/viewports';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    // Not the village's zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'Europe/London',
    locale: 'en-AU',
    // Installing it costs every test time, so only the offline and release tests allow it.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'production', testDir: 'production' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
});
