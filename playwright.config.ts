import { defineConfig } from '@playwright/test';

import { getChromiumPath, PHONE_VIEWPORT } from './tools/chromium';

/** Set DEV_SERVER_URL to test against a running `npm run dev`; otherwise `webServer` sets it. */
const devServerUrl = process.env.DEV_SERVER_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  globalSetup: './e2e/support/warmDevServer.ts',
  webServer: devServerUrl
    ? undefined
    : {
        command: 'npm run dev -- --port 0',
        wait: { stdout: /(?<dev_server_url>http:\/\/localhost:\d+)/ },
        timeout: 120_000,
      },
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      // Hides the machine's own webcam.
      args: ['--use-fake-device-for-media-stream=device-count=0'],
    },
  },
  projects: [
    { name: 'dev', testIgnore: 'production/**', use: { baseURL: devServerUrl } },
    { name: 'production', testDir: 'e2e/production' },
  ],
});
