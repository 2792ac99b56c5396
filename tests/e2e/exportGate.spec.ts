import { buildProject } from '@tests/support/buildProject';

import type { AppPage } from './support/AppPage';
import { readAdCount, readPdfCount, sharePdf } from './support/exportSheet';
import { readPdfStructure } from './support/inspectPdf';
import { expect, test } from './support/test';

function readStoredExportCount({ page }: AppPage) {
  return page.evaluate(async () => {
    const record = await window.mazeletDev.keyValueStore.getItem('exportLedger');
    return record === null ? 0 : JSON.parse(record).exportsToday;
  });
}

async function exportFirstPdf(app: AppPage) {
  await app.openProject(buildProject());
  await app.tapButton('Export');
  await sharePdf(app);
}

test('acceptance check 8: the first export is a 2-page A5 PDF with no ad', async ({ app }) => {
  await app.launch();
  await app.createHeartMaze();
  await app.tapButton('Export');
  await expect(app.page.getByText('Free export available today')).toBeVisible();
  await app.choose('A5');
  await app.choose('Puzzle + solution');

  const { pageSizesMm } = await readPdfStructure(await sharePdf(app));

  const a5 = { width: expect.closeTo(148, 0), height: expect.closeTo(210, 0) };
  expect(pageSizesMm).toEqual([a5, a5]);
  expect(await readAdCount(app)).toBe(0);
});

test('acceptance check 9: a cancelled ad gives no file and no count', async ({ app, page }) => {
  await exportFirstPdf(app);
  await expect(page.getByText('Watch a short ad to export')).toBeVisible();

  await app.tapButton('Share / Save');
  await app.tapButton('Skip ad');

  await expect(page.getByText('The ad was skipped, so nothing was exported.')).toBeVisible();
  expect(await readPdfCount(app)).toBe(1);
  expect(await readStoredExportCount(app)).toBe(1);
});

test('acceptance check 10: a buyer exports three times with no ad', async ({ app, page }) => {
  await app.launch();
  await app.tapButton('Open menu');
  await page.getByText('Settings', { exact: true }).tap();
  await page.getByRole('button', { name: /Remove ads/ }).tap();
  await expect(page.getByText('Ads removed')).toBeVisible();
  await app.tapButton('Back');
  await app.createHeartMaze();
  await app.tapButton('Export');

  for (let index = 0; index < 3; index++) await sharePdf(app);

  expect(await readPdfCount(app)).toBe(3);
  expect(await readAdCount(app)).toBe(0);
});

test('a finished ad lets the second export through', async ({ app, page }) => {
  await exportFirstPdf(app);

  await app.tapButton('Print');
  await app.tapButton('Finish ad');

  await expect(page.getByText('Sent to print.')).toBeVisible();
  await expect.poll(() => readStoredExportCount(app)).toBe(2);
});

test('the free export stays used after a restart', async ({ app, page }) => {
  await exportFirstPdf(app);
  await expect.poll(() => readStoredExportCount(app)).toBe(1);

  await app.openProject(buildProject());
  await app.tapButton('Export');

  await expect(page.getByText('Watch a short ad to export')).toBeVisible();
});

test('a PNG with its solution counts as one export', async ({ app }) => {
  await app.openProject(buildProject());
  await app.tapButton('Export');
  await app.choose('PNG');
  await app.choose('Puzzle + solution');

  await app.tapButton('Share / Save');
  await app.getButton('Share solution').waitFor();

  await expect.poll(() => readStoredExportCount(app)).toBe(1);
});

test('the second export says so when the device is offline', async ({ app, page, context }) => {
  await exportFirstPdf(app);
  await context.setOffline(true);

  await app.tapButton('Print');

  await expect(page.getByText("An ad is needed and you're offline")).toBeVisible();
});
