import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { buildCirclePoints, buildPenStroke, buildRectPoints } from '@tests/support/shapes';

import type { SceneDriver } from '../SceneDriver';
import type { Scene } from '../types';

async function switchProject(driver: SceneDriver, name: string): Promise<void> {
  await driver.tap('common.back');
  await driver.tapText(name);
}

export const MAZE_SCENES: Scene[] = [
  {
    name: 'maze',
    buildRecords: ([sample]) => [buildProjectRecord(sample)],
    states: {
      puzzle: driver => driver.tapText('For Grandma'),
      solution: driver => driver.tap('editor.maze.showSolution'),
      walls: driver => driver.tap('editor.maze.tabs.walls'),
      picker: driver => driver.tap('editor.style.customColor'),
      background: driver =>
        driver.tap('common.done', 'editor.maze.tabs.background', 'editor.style.colors.pink'),
      zoomed: async ({ app }) => {
        const [center] = await app.toPagePoints('maze-walls', [{ x: 15, y: 15 }]);
        await app.touch.pinch(center, 50, 120);
      },
    },
  },
  {
    name: 'maze-notice',
    buildRecords: ([sample]) => {
      const dark = { ...sample.settings, background: 'color', backgroundColor: '#0F172A' } as const;
      const circle = buildPenStroke(buildCirclePoints(400, 400, 240));
      return [
        { name: 'Night', settings: { ...dark, wallColor: '#FBBF24' } },
        { name: 'Lost', sourceType: 'photo', photoUri: 'lost.jpg' } as const,
        { name: 'Faint', settings: { ...sample.settings, wallColor: '#FDE68A' } },
        {
          name: 'Islands',
          strokes: [circle, buildPenStroke(buildCirclePoints(850, 850, 90))],
          settings: { ...sample.settings, cellSize: 20 },
        },
        { name: 'Coarse', strokes: [circle], settings: { ...sample.settings, cellSize: 29 } },
        {
          name: 'Dense',
          strokes: [buildPenStroke(buildRectPoints(0, 0, 1000, 1000))],
          settings: { ...sample.settings, cellSize: 5 },
        },
      ].map(changes => buildProjectRecord({ ...sample, ...changes, id: changes.name }));
    },
    states: {
      'dark-background': driver => driver.tapText('Night'),
      'low-contrast': driver => switchProject(driver, 'Faint'),
      dropped: driver => switchProject(driver, 'Islands'),
      'min-cells': driver => switchProject(driver, 'Coarse'),
      'max-cells': driver => switchProject(driver, 'Dense'),
      'photo-missing': driver => switchProject(driver, 'Lost'),
    },
  },
];
