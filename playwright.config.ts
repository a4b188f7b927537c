import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PHONE_CONTEXT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Workers would build the server and the geodata into the same directories.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    contextOptions: PHONE_CONTEXT,
    viewport: PHONE_CONTEXT.viewport,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
