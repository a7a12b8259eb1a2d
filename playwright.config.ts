import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/chromiumOptions';
import { PHONE_CONTEXT_OPTIONS } from './testing/AppDriver';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
