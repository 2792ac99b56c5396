// Renders the app icons and splash images in assets/ from the logo. Run with `npm run build:icons`.
import { chromium } from '@playwright/test';

import { drawLogoMark, LOGO_SIZE, LOGO_TILE, LOGO_TILE_TRANSFORM } from '@rendering/logo/drawLogo';
import { serializePaths } from '@rendering/svg/serializePaths';

import { findChromium } from './findChromium';

const STORE_ICON_SIZE = 1024;
/** Keeps the mark inside the circle that Android's adaptive icon masks leave visible. */
const ADAPTIVE_SCALE = 0.75;

function renderMark(lineColor: string, dotColor: string, scale = 1): string {
  const offset = (LOGO_SIZE * (1 - scale)) / 2;
  const paths = serializePaths(drawLogoMark(lineColor, dotColor));
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${paths}</g>`;
}

function renderTile(color: string): string {
  const attributes = Object.entries(LOGO_TILE).map(([name, value]) => `${name}="${value}"`);
  return `<rect ${attributes.join(' ')} transform="${LOGO_TILE_TRANSFORM}" fill="${color}"/>`;
}

const BACKGROUND = `<rect width="100%" height="100%" fill="#7C3AED"/>`;
const LIGHT_LOGO = renderTile('#F3E8FF') + renderMark('#7C3AED', '#06B6D4');

const ICONS = [
  { name: 'icon', content: BACKGROUND + renderMark('#FFFFFF', '#22D3EE', 1.1), isOpaque: true },
  { name: 'adaptive-icon', content: renderMark('#FFFFFF', '#22D3EE', ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-monochrome', content: renderMark('#FFFFFF', '#FFFFFF', ADAPTIVE_SCALE) },
  { name: 'splash-icon', content: LIGHT_LOGO },
  { name: 'splash-icon-dark', content: renderTile('#4C1D95') + renderMark('#A78BFA', '#06B6D4') },
  { name: 'favicon', content: LIGHT_LOGO, size: 96 },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, content, isOpaque = false, size = STORE_ICON_SIZE } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${content}</svg></body>`
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void buildIcons();
