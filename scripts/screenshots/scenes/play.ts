import { readSolutionCenters } from '@tests/e2e/support/readMaze';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';

import type { SceneDriver } from '../SceneDriver';
import type { Scene } from '../types';

/** Play shows a dense maze whole, and then zooms to the start. */
const ZOOM_TO_START_MS = 1500;

async function fitToScreen(driver: SceneDriver): Promise<void> {
  const button = driver.getControl('common.fitToScreen');
  if (await button.isEnabled()) await button.tap();
}

/** Traces the first `share` (0 to 1) of its solution. */
async function traceSolution(driver: SceneDriver, share: number): Promise<void> {
  const { app } = driver;
  await driver.tap('play.hint');
  const centers = await readSolutionCenters(app);
  const route = centers.slice(0, Math.round(share * centers.length));
  await app.touch.drag(await app.toPagePoints('player-line', route));
}

export const PLAY_SCENES: Scene[] = [
  {
    name: 'play',
    buildRecords: ([sample]) => [buildProjectRecord(sample)],
    states: {
      start: async driver => {
        await driver.tapText('For Grandma');
        await driver.tap('editor.maze.play');
        await driver.page.waitForTimeout(ZOOM_TO_START_MS);
      },
      whole: fitToScreen,
      line: async driver => {
        await traceSolution(driver, 0.6);
        await driver.app.getLayer('maze-solution').waitFor({ state: 'hidden' });
      },
      pad: driver => driver.tap('play.pad.label'),
      hint: driver => driver.tap('play.pad.label', 'play.hint'),
      guard: driver => driver.tap('play.restart'),
      solved: async driver => {
        await driver.tap('play.guard.restart.confirm');
        await driver.page.waitForTimeout(ZOOM_TO_START_MS);
        await fitToScreen(driver);
        await driver.waitForAnimations();
        await traceSolution(driver, 1);
        await driver.waitForText('play.result.yourTime');
      },
    },
  },
];
