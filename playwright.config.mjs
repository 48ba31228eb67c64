import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.mjs',
  globalSetup: './e2e/support/globalSetup.mjs',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Sao_Paulo',
    launchOptions: { executablePath: findChromium() },
  },
});
