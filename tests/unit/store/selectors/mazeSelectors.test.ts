import { selectCellSize, selectMaze, selectShapeFill } from '@store/selectors/mazeSelectors';
import { buildProject } from '@tests/support/buildProject';
import { buildCirclePoints, buildPenStroke, buildRectPoints } from '@tests/support/shapes';

const PROJECT = buildProject();

function withSettings(changes) {
  return { ...PROJECT, settings: { ...PROJECT.settings, ...changes } };
}

it.each([{ wallColor: '#BE185D' }, { wallThickness: 8 }, { background: 'color' }])(
  'does not rebuild the maze for %j',
  changes => {
    expect(selectMaze(withSettings(changes))).toBe(selectMaze(withSettings({})));
  }
);

it('does not fill the strokes again for a new cell size', () => {
  expect(selectShapeFill(withSettings({ cellSize: 10 }))).toBe(selectShapeFill(withSettings({})));
});

it('keeps the walls for a new difficulty', () => {
  expect(selectMaze(withSettings({ difficulty: 'easy' })).walls).toEqual(selectMaze(PROJECT).walls);
});

it('has no maze for a shape under 200 cells', () => {
  const strokes = [buildPenStroke(buildCirclePoints(500, 500, 100))];

  expect(selectMaze(buildProject({ strokes }))).toBeNull();
});

it('raises a cell size that would give more than 40,000 cells', () => {
  const strokes = [buildPenStroke(buildRectPoints(20, 20, 960, 960))];

  expect(selectCellSize(buildProject({ strokes, settings: { cellSize: 4 } }))).toBe(5);
});
