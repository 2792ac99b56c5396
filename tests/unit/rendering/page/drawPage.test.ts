import { mazeColors } from '@rendering/maze/mazeColors';
import type { Page } from '@rendering/page/types';

import { buildRectangleMask, drawPages, listFigures, listTexts } from './support/buildDocument';

const A5 = { width: 148, height: 210 };

function hasSolutionLine(page: Page) {
  return listFigures(page)[0].paths.some(path => path.stroke === mazeColors.solution);
}

function listFills(page: Page) {
  return page.elements.flatMap(element =>
    element.kind === 'paths' ? element.paths.map(path => path.fill) : []
  );
}

it('prints the title and the legend', () => {
  expect(drawPages().map(listTexts)).toEqual([['Heart', 'Start', 'Goal']]);
});

it('draws the solution on page 2 only', () => {
  expect(drawPages({ hasSolutions: true }).map(hasSolutionLine)).toEqual([false, true]);
});

it('labels the solution page of an untitled maze', () => {
  expect(drawPages({ title: '', hasSolutions: true }).map(listTexts)).toEqual([
    ['Start', 'Goal'],
    ['Solution', 'Start', 'Goal'],
  ]);
});

it('puts the name and date line on the puzzle only', () => {
  expect(drawPages({ hasNameLine: true, hasSolutions: true }).map(listTexts)).toEqual([
    ['Name', 'Date', 'Heart', 'Start', 'Goal'],
    ['Heart · Solution', 'Start', 'Goal'],
  ]);
});

it('lines the solution up with the puzzle', () => {
  const [puzzle, solution] = drawPages({ hasNameLine: true, hasSolutions: true });

  expect(listFigures(solution)[0].placement).toEqual(listFigures(puzzle)[0].placement);
});

it('widens the thinnest wall to half a point', () => {
  const [{ paths, placement }] = listFigures(
    drawPages({
      pageSize: A5,
      cellMask: buildRectangleMask(50, 50),
      settings: { wallThickness: 1 },
    })[0]
  );

  expect(paths[0].strokeWidth! * placement.scale).toBeCloseTo(0.18);
});

it('keeps the passages open under the thickest walls', () => {
  const [page] = drawPages({ settings: { wallThickness: 8, cellSize: 4 } });

  expect(listFigures(page)[0].paths[0].strokeWidth).toBe(0.4);
});

it('paints a color background', () => {
  const [page] = drawPages({ settings: { background: 'color', backgroundColor: '#FEF9C3' } });

  expect(listFills(page)).toContain('#FEF9C3');
});

it('aligns the photo with the canvas', () => {
  const [page] = drawPages({ hasPhoto: true, settings: { background: 'photo', cellSize: 20 } });
  const { x, y, scale } = listFigures(page)[0].placement;

  expect(page.elements.find(element => element.kind === 'photo')).toMatchObject({
    frame: { x, y, w: 50 * scale, h: 50 * scale },
  });
});

it('dashes the goal’s ring in the legend as in a dense maze', () => {
  const [page] = drawPages({ cellMask: buildRectangleMask(200, 200) });

  const dashedElements = page.elements.filter(
    element => element.kind === 'paths' && element.paths.some(path => path.strokeDasharray)
  );

  expect(dashedElements).toHaveLength(2);
});
