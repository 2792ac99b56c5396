import { buildFileName } from '@domain/export/buildFileName';
import { setPngResolution } from '@domain/export/setPngResolution';
import { buildPrintHtml } from '@rendering/page/buildPrintHtml';
import { drawPage } from '@rendering/page/drawPage';
import { convertToPoints, PNG_DPI } from '@rendering/page/pageSize';
import { planPages } from '@rendering/page/planPages';
import type { Page, PrintDocument } from '@rendering/page/types';
import type { ExportFile } from '@services/sharing/Sharing';
import type { Services } from '@services/types';
import type { ExportMonitor } from '@store/thunks/export/types';

import { loadMeasureText, readPhotoDataUri } from './pageAssets';
import type { CapturePage } from './usePageCapture';

export type ExportSource = {
  document: PrintDocument;
  projectName: string;
  language: string;
  /** The photo's name in the document store, or null when the pages show no photo. */
  photoName: string | null;
};

/** Each progress report renders the whole sheet, which costs more than drawing a page. */
const PROGRESS_INTERVAL_MS = 100;

function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

// React Native's AbortSignal has no `throwIfAborted`.
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The export signal is aborted.');
}

/** A page of a class set builds its maze, so the UI runs between pages at intervals. */
async function drawPages(
  { fonts }: Services,
  document: PrintDocument,
  { signal, onPhase }: ExportMonitor
): Promise<Page[]> {
  const measureText = await loadMeasureText(fonts);
  const pages: Page[] = [];
  let nextYieldTime = 0;
  for (const plan of planPages(document)) {
    if (performance.now() >= nextYieldTime) {
      const { pageNumber, pageCount } = plan;
      if (document.mazeCount > 1) onPhase({ status: 'drawing', pageNumber, pageCount });
      await yieldToUi();
      throwIfAborted(signal);
      nextYieldTime = performance.now() + PROGRESS_INTERVAL_MS;
    }
    pages.push(drawPage(document, plan, measureText));
  }
  onPhase({ status: 'writing' });
  return pages;
}

export async function writePdfFile(
  services: Services,
  { document, projectName, language, photoName }: ExportSource,
  monitor: ExportMonitor
): Promise<ExportFile[]> {
  const pages = await drawPages(services, document, monitor);
  const [text, title, photoDataUri] = await Promise.all([
    services.fonts.readBase64('text'),
    services.fonts.readBase64('title'),
    readPhotoDataUri(services.documentFiles, photoName),
  ]);
  throwIfAborted(monitor.signal);

  const assets = { documentName: projectName, language, fonts: { text, title }, photoDataUri };
  const fileName = buildFileName(projectName, 'pdf');
  await services.printer.writePdf({
    html: buildPrintHtml(pages, assets),
    pageSize: convertToPoints(document.pageSize),
    fileName,
  });
  return [{ name: fileName, mimeType: 'application/pdf' }];
}

/** Writes the puzzle and, if the document has one, the solution. */
export async function writePngFiles(
  services: Services,
  { document, projectName, photoName }: ExportSource,
  monitor: ExportMonitor,
  capturePage: CapturePage
): Promise<ExportFile[]> {
  const pages = await drawPages(services, document, monitor);
  const photoDataUri = await readPhotoDataUri(services.documentFiles, photoName);
  const files: ExportFile[] = [];
  for (const [index, page] of pages.entries()) {
    throwIfAborted(monitor.signal);
    const png = await capturePage(page, photoDataUri, monitor.signal);
    throwIfAborted(monitor.signal);

    const suffix = index === 0 ? undefined : document.labels.solution;
    const name = buildFileName(projectName, 'png', suffix);
    await services.exportFiles.write(name, setPngResolution(png, PNG_DPI));
    files.push({ name, mimeType: 'image/png' });
  }
  return files;
}
