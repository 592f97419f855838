import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

const port = Number(process.env.PORT ?? 8099);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    // Tall enough for the frame to be drawn at its true size.
    viewport: { width: 1200, height: 840 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${port} --dev --quiet`,
    url: baseURL,
  },
});
