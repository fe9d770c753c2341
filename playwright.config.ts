import { defineConfig } from '@playwright/test';
import which from 'which';

const EXPORT_PORT = 8090;

/** With `PREVIEW_URL`, the tests use a preview that already runs instead of exporting one. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: '.',
  globalSetup: './test/browser/globalSetup.ts',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  projects: [
    { name: 'smoke', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'dev/screenshots', fullyParallel: true },
  ],
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npx expo export --platform web && npx serve --single dist --listen tcp://localhost:${EXPORT_PORT} --no-clipboard`,
        cwd: 'dev',
        env: { NO_UPDATE_CHECK: '1' },
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
