import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.mjs';

// A project's name is its directory under screenshots/.
export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.shots.mjs',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { language: 'en', viewport: { width: 320, height: 640 } } },
    ...(process.env.LARGE_TEXT ? [{ name: 'large-text', use: { fontScale: 2 } }] : []),
  ],
});
