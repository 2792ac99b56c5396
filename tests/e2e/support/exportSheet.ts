import { readFile } from 'node:fs/promises';

import type { AppPage } from './AppPage';
import { printToPdf } from './inspectPdf';
import { expect } from './test';

export function readPdfCount({ page }: AppPage) {
  return page.evaluate(() => window.mazeletDev.printer.pdfRequests.length);
}

export function readAdCount({ page }: AppPage) {
  return page.evaluate(() => window.mazeletDev.adGate.callCount);
}

/** Taps Share / Save in the open Export sheet and returns the PDF. */
export async function sharePdf(app: AppPage) {
  const previousCount = await readPdfCount(app);
  await app.tapButton('Share / Save');
  await expect.poll(() => readPdfCount(app)).toBe(previousCount + 1);
  await app.getButton('Share again').waitFor();
  const request = await app.page.evaluate(() => window.mazeletDev.printer.pdfRequests.at(-1)!);
  return printToPdf(app.page.context(), request);
}

/** Taps the button named `label` and returns the PNG that it shares. */
export async function sharePng(app: AppPage, label: string) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton(label)]);
  return readFile(await download.path());
}
