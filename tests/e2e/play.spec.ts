import type { Point } from '@domain/geometry/types';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { MazeSettings } from '@domain/maze/types';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { buildProject } from '@tests/support/buildProject';
import { buildPenStroke, buildRectPoints } from '@tests/support/shapes';

import type { AppPage } from './support/AppPage';
import { readSolutionCenters } from './support/readMaze';
import { expect, test } from './support/test';

// Positions in the maze are cell centres, in cell units.

const LINE = 'player-line';
/** A drag of this many cells is too short to pan the view, so its positions stay valid. */
const DRAG_CELL_COUNT = 2;
const STILL_FRAME_COUNT = 6;

const SHORT_MAZE = { cellSize: 40, algorithm: 'wilson' } as const;
const LONG_MAZE = { difficulty: 'hard' } as const;

/** Waits until the line's layer has kept its position on the page for some frames. */
function waitForStillView(app: AppPage) {
  return app.getLayer(LINE).evaluate(async (svg, stillFrameCount) => {
    let lastBox = '';
    for (let count = 0; count < stillFrameCount; count++) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(svg.getBoundingClientRect());
      if (box !== lastBox) count = 0;
      lastBox = box;
    }
  }, STILL_FRAME_COUNT);
}

async function startPlaying(app: AppPage) {
  await app.tapButton('Play');
  // The button has this name once the view has zoomed to the start.
  await app.getButton('Fit to screen').waitFor();
  await waitForStillView(app);
}

/** Returns the solution. */
async function playProject(app: AppPage, settings: Partial<MazeSettings>, overrides = {}) {
  const project = buildProject({ settings, ...overrides });
  await app.openProject(project);
  await startPlaying(app);
  return selectMaze(project)!.solution.map(getCellCenter);
}

/** Returns the centre of the dot at the line's end. */
function readLineEnd(app: AppPage) {
  return app
    .getLayer(LINE)
    .locator('path')
    .last()
    .evaluate((dot: SVGPathElement) => {
      const { x, y, width, height } = dot.getBBox();
      return { x: Math.floor(x + width / 2) + 0.5, y: Math.floor(y + height / 2) + 0.5 };
    });
}

async function expectLineEnd(app: AppPage, expected: Point) {
  await expect.poll(() => readLineEnd(app)).toEqual(expected);
}

async function toPagePoint(app: AppPage, point: Point) {
  const [pagePoint] = await app.toPagePoints(LINE, [point]);
  return pagePoint;
}

async function dragThrough(app: AppPage, points: Point[]) {
  await app.touch.drag(await app.toPagePoints(LINE, points));
  await waitForStillView(app);
}

async function traceRoute(app: AppPage, route: Point[]) {
  for (let index = 0; index < route.length - 1; index += DRAG_CELL_COUNT) {
    await dragThrough(app, route.slice(index, index + DRAG_CELL_COUNT + 1));
  }
}

async function expectResult(app: AppPage) {
  await expect(app.page.getByRole('heading', { name: 'Solved!' })).toBeVisible();
  await expect(app.page.getByTestId('result-time')).toHaveText(/^(?!0:00)\d+:\d\d$/);
}

test('acceptance check 7: the line stops at a wall, and the goal shows Solved! with a time', async ({
  app,
}) => {
  const solution = await playProject(app, SHORT_MAZE);
  // This maze leaves the start to the right, and meets a wall after one cell.
  const [start, corner] = solution;
  await dragThrough(app, [start, corner, { ...corner, x: corner.x + 3 }]);
  await expectLineEnd(app, corner);

  await traceRoute(app, solution.slice(1));
  await expectResult(app);
});

test('acceptance check 11: drawing, generating and playing work offline', async ({
  app,
  context,
  page,
}) => {
  await app.launch();
  await app.getButton('Draw a shape').waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', request => requestedUrls.push(request.url()));

  await app.createHeartMaze();
  await app.choose('Branching (Wilson)');
  await app.choose('Easy');
  await startPlaying(app);
  await app.tapButton('Hint');
  await traceRoute(app, await readSolutionCenters(app));
  await expectResult(app);

  // Blob and data URLs are the browser's stand-in for files on the device.
  expect(requestedUrls.filter(url => !/^(blob|data):/.test(url))).toEqual([]);
});

test('a drag away from the line moves its end by the same offset', async ({ app }) => {
  const route = (await playProject(app, SHORT_MAZE)).slice(0, 6);
  await dragThrough(
    app,
    route.map(({ x, y }) => ({ x: x + 2, y: y + 5 }))
  );
  await expectLineEnd(app, route[5]);
});

test('a tap on the line rewinds it', async ({ app }) => {
  const solution = await playProject(app, SHORT_MAZE);
  await traceRoute(app, solution.slice(0, 7));
  await dragThrough(app, [solution[2]]);
  await expectLineEnd(app, solution[2]);
});

test('a pinch on the line does not move it', async ({ app }) => {
  const solution = await playProject(app, SHORT_MAZE);
  await traceRoute(app, solution.slice(0, 7));
  await app.touch.pinch(await toPagePoint(app, solution[3]), 60, 160);
  await waitForStillView(app);
  expect(await readLineEnd(app)).toEqual(solution[6]);
});

test('the view pans under a held finger without moving the line', async ({ app, page }) => {
  const solution = await playProject(app, LONG_MAZE);
  const { width, height } = page.viewportSize()!;
  const pagePoints = await app.toPagePoints(LINE, solution);
  const edgeIndex = pagePoints.findIndex(
    ({ x, y }) => Math.min(x, width - x) < 40 || y < 96 || y > height - 112
  );
  const finger = pagePoints[edgeIndex];

  await app.touch.slide(pagePoints.slice(0, edgeIndex + 1));
  await expect.poll(() => toPagePoint(app, solution[edgeIndex])).not.toEqual(finger);
  for (const shift of [2, -2, 2, -2, 2, -2]) {
    await app.touch.send('touchMove', [{ x: finger.x + shift, y: finger.y + shift }]);
    await waitForStillView(app);
  }
  expect(await readLineEnd(app)).toEqual(solution[edgeIndex]);
});

test('the arrow pad does not cover the end of the line', async ({ app, page }) => {
  // The start is in the heart's tip, its lowest row.
  const [start] = await playProject(app, {
    start: { col: 24, row: 40 },
    goal: { col: 12, row: 12 },
  });
  await page.getByRole('switch', { name: 'Arrow buttons' }).tap();
  await waitForStillView(app);
  const topArrow = await app.getButton('Go up').boundingBox();
  expect((await toPagePoint(app, start)).y).toBeLessThan(topArrow!.y - 24);
});

test('a 40,000-cell maze zooms to cells that a finger can trace', async ({ app }) => {
  const strokes = [buildPenStroke(buildRectPoints(0, 0, 1000, 1000))];
  const solution = await playProject(app, { cellSize: 5 }, { strokes });
  await traceRoute(app, solution.slice(0, 11));
  await expectLineEnd(app, solution[10]);
});
