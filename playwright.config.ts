import { defineConfig } from '@playwright/test'
import { PHONE_OPTIONS } from './e2e/support/phone'
import { getChromiumPath } from './scripts/support/prerequisites'
import { PREVIEW_URL } from './scripts/support/webPreview'

// Run through `npm run test:e2e` or `npm run screenshots`, which start the servers.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      // Playwright itself turns off background networking, component updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.{spec,test}.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
})
