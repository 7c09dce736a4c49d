import { defineConfig } from '@playwright/test';
import which from 'which';
import { APP_URL, DATABASE_URL, IS_STACK_REUSED, PORT_OFFSET } from './support/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  workers: 1,
  // The report marks a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { viewport: LARGE_PHONE, locale: 'en-GB' } },
    {
      name: 'screenshots-en',
      testDir: 'screenshots',
      use: { viewport: LARGE_PHONE, locale: 'en-GB', deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-fr',
      testDir: 'screenshots',
      use: { viewport: SMALL_PHONE, locale: 'fr-FR', deviceScaleFactor: 2 },
    },
  ],
  webServer: IS_STACK_REUSED
    ? undefined
    : {
        command: 'npm run dev',
        cwd: '..',
        env: { PORT_OFFSET: String(PORT_OFFSET), DATABASE_URL },
        wait: { stdout: /Aplomb is running/ },
        timeout: 240_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
});
