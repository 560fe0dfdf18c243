import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/chromium.mjs';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/serve.mjs',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
