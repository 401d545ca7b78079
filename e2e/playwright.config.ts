import { defineConfig, devices } from '@playwright/test';

import { getEndToEndEnvironment, ROOT_DIRECTORY } from '../scripts/environment';
import { requireChromium } from '../scripts/prerequisites';

const { PREVIEW_PORT, PUBLIC_URL } = getEndToEndEnvironment();

export default defineConfig({
  testDir: '.',
  outputDir: `../test-results/${PREVIEW_PORT}`,
  // Prices are shared by all accounts, and tests set them.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts' },
    { name: 'bench', testMatch: 'bench/*.bench.ts' },
  ],
  webServer: {
    command: 'tsx scripts/serve-end-to-end.ts',
    cwd: ROOT_DIRECTORY,
    url: `${PUBLIC_URL}/ready`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
