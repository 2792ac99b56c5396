import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

const SMALL_PHONE = { width: 360, height: 640 };
const PHONE = { width: 390, height: 844 };

const VARIANTS = [
  { name: 'phone', viewport: PHONE, locale: 'en' },
  { name: 'small', viewport: SMALL_PHONE, locale: 'en' },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, locale: 'en' },
  { name: 'landscape', viewport: { width: 1180, height: 820 }, locale: 'en' },
  { name: 'de', viewport: SMALL_PHONE, locale: 'de' },
  { name: 'es', viewport: SMALL_PHONE, locale: 'es' },
  { name: 'fr', viewport: SMALL_PHONE, locale: 'fr' },
  { name: 'ja', viewport: SMALL_PHONE, locale: 'ja' },
];

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshot-failures',
  timeout: 240_000,
  use: { ...e2eConfig.use, actionTimeout: 20_000 },
  webServer: [e2eConfig.webServer ?? []].flat().map(server => ({ ...server, cwd: '../..' })),
  projects: VARIANTS.map(({ name, ...use }) => ({ name, use })),
});
