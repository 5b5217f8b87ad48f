import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'
import { clamp } from 'es-toolkit'

import { getChromiumLaunchOptions } from './dev/node/chromium'

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/test-results',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: clamp(availableParallelism() - 1, 2, 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2, isMobile: true },
    },
  ],
})
