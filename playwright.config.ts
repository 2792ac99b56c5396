import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8090;
/** Set `PREVIEW_URL` to test a running dev server instead of the build in dev/dist. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `serve dev/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard`,
        url: baseURL,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
