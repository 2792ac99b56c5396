import escapeHtml from 'escape-html';

import { FONT_FAMILIES } from '@config/fonts';
import type { Size } from '@domain/geometry/types';

import { convertToPoints, POINTS_PER_MM } from './pageSize';
import { serializePage, serializePhotoDefinition } from './serializePage';
import type { Page } from './types';

type FontRole = keyof typeof FONT_FAMILIES;

/** Declared so that the system font for another script is as heavy as Nunito. */
const FONT_WEIGHTS: Record<FontRole, number> = { text: 600, title: 800 };

/** In points. A block as high as the page overflows by rounding and adds a blank page. */
const PAGE_HEIGHT_SLACK = 2;

export type PrintAssets = {
  /** Becomes the PDF's title. */
  documentName: string;
  language: string;
  /** TrueType files in base64. The print engines cannot load local files. */
  fonts: Record<FontRole, string>;
  photoDataUri: string | null;
};

function buildFontStyle(role: FontRole, base64: string): string {
  const weight = `font-weight:${FONT_WEIGHTS[role]}`;
  return (
    `@font-face{font-family:${FONT_FAMILIES[role]};${weight};font-display:swap;` +
    `src:url(data:font/ttf;base64,${base64})}.${role}{${weight}}`
  );
}

/** Has no absolute length: a CSS pixel prints at 0.8 pt on iOS and at 0.75 pt on Android. */
function buildPageStyle({ width, height }: Size): string {
  return [
    '@page{margin:0}',
    'html,body{margin:0;padding:0}',
    `.page{position:relative;width:100%;height:0;padding-top:${(100 * height) / width}%;overflow:hidden}`,
    '.page+.page{break-before:page;page-break-before:always}',
    '.page>svg{position:absolute;top:0;left:0;width:100%;height:100%}',
    'text{text-rendering:geometricPrecision}',
  ].join('');
}

/** Returns a self-contained document. Print it at `convertToPoints` of the page size. */
export function buildPrintHtml(pages: Page[], assets: PrintAssets): string {
  const { documentName, language, fonts, photoDataUri } = assets;
  const { width, height } = convertToPoints(pages[0].size);
  const blockSize = { width, height: height - PAGE_HEIGHT_SLACK };
  const definitions = photoDataUri === null ? '' : serializePhotoDefinition(photoDataUri);

  const blocks = pages.map(
    (page, index) =>
      `<div class="page"><svg viewBox="0 0 ${blockSize.width} ${blockSize.height}">` +
      (index === 0 ? definitions : '') +
      `<g transform="scale(${POINTS_PER_MM})">${serializePage(page, index)}</g></svg></div>`
  );
  const style =
    buildFontStyle('text', fonts.text) +
    buildFontStyle('title', fonts.title) +
    buildPageStyle(blockSize);

  return (
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">` +
    `<title>${escapeHtml(documentName)}</title><style>${style}</style></head>` +
    `<body>${blocks.join('')}</body></html>`
  );
}
