import { MAX_POINT_COUNT } from '@config/limits';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { Project } from '@domain/project/types';
import { countPoints } from '@domain/shape/countPoints';
import { drawWalls } from '@rendering/maze/drawWalls';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { buildProject } from '@tests/support/buildProject';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { buildCirclePoints, buildPenStroke, buildRectPoints } from '@tests/support/shapes';
import { sampleCurve } from '@tests/unit/domain/shape/support/drawings';

import type { AppPage } from './support/AppPage';
import { readPdfCount, sharePdf } from './support/exportSheet';
import { readMarkerCenters } from './support/readMaze';
import { getSliderPoint } from './support/slider';
import { expect, test } from './support/test';

const PROJECT = buildProject();
const TRIANGLE_POINTS = [
  { x: 200, y: 200 },
  { x: 800, y: 200 },
  { x: 500, y: 800 },
  { x: 200, y: 200 },
];

async function readStoredProject({ page }: AppPage): Promise<Project> {
  const [key] = buildProjectRecord(PROJECT);
  return JSON.parse((await page.evaluate(k => window.mazeletDev.keyValueStore.getItem(k), key))!);
}

async function readStoredStrokeCount(app: AppPage) {
  return (await readStoredProject(app)).strokes.length;
}

async function expectStoredMazeInPreview(app: AppPage) {
  await expect(async () => {
    const project = await readStoredProject(app);
    const walls = drawWalls(selectMaze(project)!, project.settings).map(({ d }) => d);
    expect(await app.readPathData('maze-walls')).toEqual(walls);
  }).toPass({ timeout: 20_000 });
}

/** Presses a button without a touch, as a keyboard or a screen reader can while a finger is down. */
function pressButton(app: AppPage, name: string) {
  return app.getButton(name).dispatchEvent('click');
}

async function openShapeStep(app: AppPage, project: Project) {
  await app.openProject(project);
  await app.tapButton('Edit shape');
}

function closeSheet(app: AppPage) {
  return app.getButton('Close').last().tap();
}

test('a drawing of 300 strokes is stored whole and gives its maze', async ({ app }) => {
  const rings = Array.from({ length: 299 }, (_, index) =>
    buildPenStroke(buildCirclePoints(80 + (index % 18) * 49, 80 + Math.floor(index / 18) * 49, 40))
  );
  await openShapeStep(app, buildProject({ strokes: rings }));

  await app.draw(buildRectPoints(20, 20, 960, 960));
  await app.tapButton('Next');

  await expect.poll(() => readStoredStrokeCount(app)).toBe(300);
  await expectStoredMazeInPreview(app);
});

test.describe('with room for one more stroke under the point limit', () => {
  const scribble = sampleCurve(MAX_POINT_COUNT - TRIANGLE_POINTS.length, angle => ({
    x: 500 + 300 * Math.sin(13 * angle) + 60 * Math.sin(211 * angle),
    y: 500 + 300 * Math.cos(17 * angle) + 60 * Math.cos(199 * angle),
  }));

  test.beforeEach(async ({ app }) => {
    await openShapeStep(app, buildProject({ strokes: [buildPenStroke(scribble)] }));
    await app.draw(TRIANGLE_POINTS);
    await expect.poll(() => readStoredStrokeCount(app)).toBe(2);
  });

  test('a drawing of 20,000 points is stored whole and gives its maze', async ({ app }) => {
    await app.tapButton('Next');

    expect(countPoints((await readStoredProject(app)).strokes)).toBe(MAX_POINT_COUNT);
    await expectStoredMazeInPreview(app);
  });

  test('a stroke past the limit is refused with a message', async ({ app, page }) => {
    const linesBefore = await page.getByTestId('pen-lines').getAttribute('d');

    await app.draw(buildRectPoints(20, 20, 960, 960));

    await expect(page.getByText('This drawing is full')).toBeVisible();
    expect(await page.getByTestId('pen-lines').getAttribute('d')).toBe(linesBefore);
  });
});

test('rapid Regenerate and slider changes end on the stored maze', async ({ app }) => {
  await app.openProject(PROJECT);
  const sliderPoints = await Promise.all(
    [0.5, 0.9, 0.2, 1, 0.4, 0.8].map(fraction => getSliderPoint(app, 'Complexity', fraction))
  );

  await app.touch.drag(sliderPoints);
  await app.getButton('Regenerate').evaluate(async (button: HTMLElement) => {
    for (let count = 0; count < 20; count++) {
      button.click();
      await new Promise(resolve => setTimeout(resolve));
    }
  });
  await app.choose('Branching (Wilson)');

  await expect.poll(async () => (await readStoredProject(app)).settings.algorithm).toBe('wilson');
  const { seed, settings } = await readStoredProject(app);
  expect(seed).not.toBe(PROJECT.seed);
  expect(settings.cellSize).toBeLessThan(PROJECT.settings.cellSize);
  await expectStoredMazeInPreview(app);
});

test('leaving the Shape step mid-stroke keeps the finished strokes only', async ({ app }) => {
  await openShapeStep(app, PROJECT);
  await app.draw(TRIANGLE_POINTS);
  await app.touch.slide(await app.toPagePoints('live-stroke', buildRectPoints(20, 20, 960, 960)));

  await pressButton(app, 'Next');
  await app.getLayer('maze-walls').waitFor();
  await app.touch.lift();

  await expect.poll(() => readStoredStrokeCount(app)).toBe(2);
  await expectStoredMazeInPreview(app);
});

test('leaving the Maze step mid-drag keeps the markers', async ({ app, page }) => {
  await app.openProject(PROJECT);
  const markers = await readMarkerCenters(app);
  await app.touch.slide(await app.toPagePoints('maze-markers', [markers.start, { x: 25, y: 25 }]));
  await page.getByTestId('dragged-marker').waitFor();

  await pressButton(app, 'Back');
  await app.getButton('New maze').waitFor();
  await app.touch.lift();
  await page.getByText(PROJECT.name, { exact: true }).tap();

  expect(await readMarkerCenters(app)).toEqual(markers);
});

test('leaving Play mid-trace returns to the same maze', async ({ app }) => {
  const route = selectMaze(PROJECT)!.solution.slice(0, 3).map(getCellCenter);
  await app.openProject(PROJECT);
  await app.tapButton('Play');
  await app.getButton('Fit to screen').waitFor();
  await app.touch.slide(await app.toPagePoints('player-line', route));

  await pressButton(app, 'Close');
  await app.getButton('Regenerate').waitFor();
  await app.touch.lift();

  await expectStoredMazeInPreview(app);
});

test('closing the sheet mid-export writes nothing and keeps the free export', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject({ settings: { cellSize: 8 } }));
  await app.tapButton('Export');
  await page.getByRole('textbox', { name: 'Different mazes' }).fill('40');

  // Both presses are in one task, so the export cannot finish between them.
  await app.getButton('Share / Save').evaluate((shareButton: HTMLElement) => {
    shareButton.click();
    [...document.querySelectorAll<HTMLElement>('[aria-label=Close]')].at(-1)!.click();
  });
  await app.getButton('Share / Save').waitFor({ state: 'detached' });
  await app.tapButton('Export');

  await expect(page.getByText('Free export available today')).toBeVisible();
  await sharePdf(app);
  expect(await readPdfCount(app)).toBe(1);
});

test('closing the sheet while the ad loads shows no ad and writes nothing', async ({
  app,
  page,
}) => {
  const adLoadMs = 5000;
  await page.clock.install();
  await app.openProject(PROJECT, `?adLoadMs=${adLoadMs}`);
  await app.tapButton('Export');
  await sharePdf(app);
  await app.tapButton('Print');
  await page.getByText('Loading the ad').waitFor();

  await closeSheet(app);
  await page.clock.fastForward(adLoadMs);
  await app.tapButton('Export');

  await expect(page.getByText('Watch a short ad to export')).toBeVisible();
  await expect(app.getButton('Finish ad')).toBeHidden();
  expect(await readPdfCount(app)).toBe(1);
});
