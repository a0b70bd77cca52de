import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_URL,
  METRO_URL,
  serverEnvironment,
} from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || (echo "Chromium is missing. Install it or set CHROMIUM_PATH." >&2; exit 1)',
    { encoding: 'utf8' },
  ).trim();

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'e2e/tsconfig.json',
  outputDir: 'out/playwright',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: [
    {
      command: 'node scripts/dev.mjs --server-only --reset',
      env: serverEnvironment,
      url: `${API_URL}/api/v1/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: 'npm run --silent start',
      url: `${METRO_URL}/dev/index.bundle?platform=web&dev=true`,
      timeout: 600_000,
      reuseExistingServer: true,
    },
  ],
});
