import { getPaperSize } from '@config/paper';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { measurePassageWidth } from '@rendering/page/measurePassageWidth';

import { buildRectangleMask, drawPages, listFigures } from './support/buildDocument';

const A4 = getPaperSize('A4', null);

it('equals the gap between two printed walls', () => {
  const cellMask = buildRectangleMask(20, 40);
  const [{ placement, paths }] = listFigures(drawPages({ cellMask, hasNameLine: true })[0]);

  expect(measurePassageWidth(cellMask, INITIAL_MAZE_SETTINGS, A4)).toBeCloseTo(
    placement.scale * (1 - paths[0].strokeWidth!)
  );
});

it('is 0 for an empty mask', () => {
  expect(measurePassageWidth(buildRectangleMask(0, 0), INITIAL_MAZE_SETTINGS, A4)).toBe(0);
});
