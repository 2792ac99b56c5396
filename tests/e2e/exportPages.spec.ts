import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { decode, encode } from 'fast-png';

import type { Project } from '@domain/project/types';
import { buildProject } from '@tests/support/buildProject';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { buildPenStroke, buildRectPoints } from '@tests/support/shapes';

import type { AppPage } from './support/AppPage';
import { sharePdf, sharePng } from './support/exportSheet';
import { readPdfPages, readPdfStructure } from './support/inspectPdf';
import { expect, test } from './support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../test-results/exports');
const MARGIN_MM = 10;

/** Portrait sizes. */
const PAPERS = [
  { paper: 'A4', sizeMm: [210, 297], sizePx: [2480, 3508] },
  { paper: 'A5', sizeMm: [148, 210], sizePx: [1748, 2480] },
  { paper: 'B5', sizeMm: [176, 250], sizePx: [2079, 2953] },
  { paper: 'Letter', sizeMm: [215.9, 279.4], sizePx: [2550, 3300] },
];

async function openSheet(app: AppPage, project: Project, ...choices: string[]) {
  await app.openProject(project);
  await app.tapButton('Export');
  for (const choice of choices) await app.choose(choice);
}

async function saveOutput(fileName: string, content: Buffer) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);
}

/** Fails for a blank page too: the name line or the legend is within 3 mm of a margin. */
async function expectClearMargins(app: AppPage, pdf: Buffer) {
  for (const { marginMm } of await readPdfPages(app.page.context(), pdf)) {
    expect(marginMm).toBeGreaterThanOrEqual(MARGIN_MM);
    expect(marginMm).toBeLessThan(MARGIN_MM + 3);
  }
}

/** Opens the sheet on a project whose background is a plain red photo. */
async function openPhotoSheet(app: AppPage) {
  const photo = encode({ width: 1, height: 1, channels: 3, data: Uint8Array.of(255, 0, 0) });
  const project = buildProject({ photoUri: 'photo.png', settings: { background: 'photo' } });
  // A launch deletes the files that no record refers to, so the record comes first.
  await app.launchWithRecords([buildProjectRecord(project)]);
  await app.page.evaluate(
    bytes => window.mazeletDev.documentFiles.write('photo.png', Uint8Array.from(bytes)),
    [...photo]
  );
  await openSheet(app, project);
}

for (const { paper, sizeMm, sizePx } of PAPERS) {
  for (const orientation of ['Portrait', 'Landscape']) {
    const baseName = `${paper}-${orientation.toLowerCase()}`;
    const orient = (size: number[]) => (orientation === 'Portrait' ? size : size.toReversed());

    test(`${baseName}.pdf has 2 vector pages with clear margins`, async ({ app }) => {
      await openSheet(app, buildProject(), paper, orientation, 'Puzzle + solution');

      const pdf = await sharePdf(app);
      await saveOutput(`${baseName}.pdf`, pdf);

      const [width, height] = orient(sizeMm).map(length => expect.closeTo(length, 0));
      expect(await readPdfStructure(pdf)).toEqual({
        pageSizesMm: [
          { width, height },
          { width, height },
        ],
        imageCount: 0,
      });
      await expectClearMargins(app, pdf);
    });

    test(`${baseName}.png is the puzzle page at 300 dpi`, async ({ app }) => {
      await openSheet(app, buildProject(), paper, orientation, 'PNG');

      const png = await sharePng(app, 'Share / Save');
      await saveOutput(`${baseName}.png`, png);

      const { width, height, resolution } = decode(png);
      expect([width, height]).toEqual(orient(sizePx));
      expect(resolution).toEqual({ x: 11811, y: 11811, unit: 1 });
    });
  }
}

for (const title of ['Zoë <3 & "Łukasz"', 'W'.repeat(80)]) {
  test(`the title ${title.slice(0, 20)} prints as text inside the margins`, async ({ app }) => {
    await openSheet(app, buildProject(), 'A5');
    await app.page.getByRole('textbox', { name: 'Title (optional)' }).fill(title);

    const pdf = await sharePdf(app);

    expect((await readPdfPages(app.page.context(), pdf))[0].text).toContain(title);
    await expectClearMargins(app, pdf);
  });
}

test('marker rings at the edge of 40,000 cells stay inside the margins', async ({ app }) => {
  const strokes = [buildPenStroke(buildRectPoints(0, 0, 1000, 1000))];
  const settings = { cellSize: 5, start: { col: 0, row: 100 }, goal: { col: 199, row: 100 } };
  await openSheet(app, buildProject({ strokes, settings }), 'A5');

  await expectClearMargins(app, await sharePdf(app));
});

test('a photo background is in the PDF of a class set once', async ({ app, page }) => {
  await openPhotoSheet(app);
  await page.getByRole('textbox', { name: 'Different mazes' }).fill('3');

  const pdf = await sharePdf(app);

  expect((await readPdfStructure(pdf)).imageCount).toBe(1);
  await expectClearMargins(app, pdf);
});

test('a photo background is in the PNG, faded', async ({ app }) => {
  await openPhotoSheet(app);
  await app.choose('PNG');

  const { width, height, channels, data } = decode(await sharePng(app, 'Share / Save'));

  // Beside the heart's tip, where there is no wall.
  const offset = channels * (Math.round(0.7 * height) * width + Math.round(0.1 * width));
  expect([...data.subarray(offset, offset + 3)]).toEqual([
    255,
    expect.closeTo(178, -1),
    expect.closeTo(178, -1),
  ]);
});

test('a class set goes from the empty Library to a numbered PDF', async ({ app, page }) => {
  await app.launch();
  await app.createHeartMaze();
  await app.tapButton('Export');
  await app.choose('Puzzle + solution');
  await page.getByRole('textbox', { name: 'Different mazes' }).fill('4');
  await app.tapButton('More mazes');

  const pages = await readPdfPages(page.context(), await sharePdf(app));

  expect(pages.map(({ text }) => text.match(/No\. \d/g))).toEqual([
    ['No. 1'],
    ['No. 2'],
    ['No. 3'],
    ['No. 4'],
    ['No. 5'],
    ['No. 1', 'No. 2', 'No. 3', 'No. 4'],
    ['No. 5'],
  ]);
});

test('the status and both actions stay in view on a 360 x 640 phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await openSheet(app, buildProject());

  await expect(page.getByText('Free export available today')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Share / Save')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Print')).toBeInViewport({ ratio: 1 });
});
