// Browser tests of the built preview against the local backend. Run them through dev/scripts/withBackend.js.
import { defineConfig } from '@playwright/test'
import { getChromiumLaunchOptions } from './tests/support/browser/chromium.js'

export default defineConfig({
  globalSetup: './tests/support/browser/startPreviewServer.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // The global setup sets PREVIEW_URL before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // No test event is in this zone, so a time shown in the device's zone fails its assertion.
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
  },
  projects: [
    // tests/support/retryEmulatorTests.js gives the reason for the retry.
    { name: 'e2e', testDir: './tests/e2e', retries: 2 },
    { name: 'seed', testDir: './tests/support/browser', testMatch: 'seed.setup.js' },
    {
      name: 'screenshots',
      testDir: './tests/screenshots',
      dependencies: ['seed'],
      timeout: 180_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
})
