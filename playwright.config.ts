import { defineConfig } from '@playwright/test';

import { LAUNCH } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Limits for a hang, not for speed: a small machine must pass too.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: LAUNCH, actionTimeout: 30_000 },
});
