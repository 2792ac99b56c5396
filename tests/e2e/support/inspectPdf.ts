import type { BrowserContext } from '@playwright/test';
import { PDFDocument, PDFName, PDFStream } from 'pdf-lib';
import type * as PdfJs from 'pdfjs-dist';

import type { PdfRequest } from '@services/printer/Printer';

const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;
const RENDER_DPI = 200;

/** Prints the app's HTML through Chromium at the requested size, as expo-print does on a phone. */
export async function printToPdf(context: BrowserContext, { html, pageSize }: PdfRequest) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${pageSize.width / POINTS_PER_INCH}in`,
    height: `${pageSize.height / POINTS_PER_INCH}in`,
  });
  await page.close();
  return pdf;
}

export async function readPdfStructure(pdf: Buffer) {
  const document = await PDFDocument.load(pdf);
  const images = document.context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFStream &&
        object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image')
    );
  const pageSizesMm = document.getPages().map(page => ({
    width: (page.getWidth() / POINTS_PER_INCH) * MM_PER_INCH,
    height: (page.getHeight() / POINTS_PER_INCH) * MM_PER_INCH,
  }));
  return { pageSizesMm, imageCount: images.length };
}

/** Runs in the browser. Renders each page with pdf.js and measures the blank border around its ink. */
async function renderPages({ base64, dpi }: { base64: string; dpi: number }) {
  // A variable, so that the test runner leaves the import to the browser.
  const moduleUrl = '/pdfjs/pdf.min.mjs';
  const pdfjs: typeof PdfJs = await import(moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({ data: atob(base64) }).promise;

  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: dpi / 72 });
    const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const canvasContext = canvas.getContext('2d', { willReadFrequently: true })!;
    await page.render({ canvasContext, viewport, intent: 'print' }).promise;

    const pixels = new Uint32Array(canvasContext.getImageData(0, 0, width, height).data.buffer);
    let margin = Infinity;
    pixels.forEach((pixel, index) => {
      if (pixel === 0xffffffff) return;
      const [x, y] = [index % width, Math.floor(index / width)];
      margin = Math.min(margin, x + 1, y + 1, width - x, height - y);
    });
    const { items } = await page.getTextContent();
    pages.push({ margin, text: items.map(item => ('str' in item ? item.str : '')).join('') });
  }
  return pages;
}

/** Returns each page's text and its narrowest margin, which is Infinity for a blank page. */
export async function readPdfPages(context: BrowserContext, pdf: Buffer) {
  const page = await context.newPage();
  await page.route('**/pdfjs/*', route => {
    const fileName = route.request().url().split('/').at(-1);
    return fileName === 'index.html'
      ? route.fulfill({ contentType: 'text/html', body: '' })
      : route.fulfill({ path: require.resolve(`pdfjs-dist/build/${fileName}`) });
  });
  await page.goto('/pdfjs/index.html');
  const pages = await page.evaluate(renderPages, {
    base64: pdf.toString('base64'),
    dpi: RENDER_DPI,
  });
  await page.close();
  return pages.map(({ margin, text }) => ({ text, marginMm: (margin / RENDER_DPI) * MM_PER_INCH }));
}
