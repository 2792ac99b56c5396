import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { buildCellMask } from '@domain/shape/buildCellMask';
import type { CellMask } from '@domain/shape/types';

import {
  areaArbitrary,
  cellSizeArbitrary,
  PROPERTY_OPTIONS,
  strokesArbitrary,
} from './support/arbitraries';
import {
  BRUSH_EMMA,
  CONNECTED_AREA,
  createEraserStroke,
  createLassoArea,
  createRectArea,
  DONUT,
  FISH,
  parsePoints,
  PENTAGRAM,
  TWO_STROKE_HEART,
  WHOLE_AREA,
} from './support/drawings';

function formatMask({ cols, rows, mask }: CellMask) {
  const symbols = mask.map(isInside => (isInside ? '#' : '.')).join('');
  return Array.from({ length: rows }, (_, row) => symbols.slice(row * cols, (row + 1) * cols)).join(
    '\n'
  );
}

function countReachableCells({ cols, mask }: CellMask) {
  const reached = new Set(mask.includes(true) ? [mask.indexOf(true)] : []);
  for (const cell of reached) {
    const col = cell % cols;
    const adjacentCells = [
      cell - cols,
      cell + cols,
      col > 0 ? cell - 1 : -1,
      col < cols - 1 ? cell + 1 : -1,
    ];
    adjacentCells.filter(adjacent => mask[adjacent]).forEach(adjacent => reached.add(adjacent));
  }
  return reached.size;
}

it('returns one connected component of cellCount cells for any drawing', () => {
  fc.assert(
    fc.property(strokesArbitrary, areaArbitrary, cellSizeArbitrary, (strokes, area, cellSize) => {
      const cellMask = buildCellMask({ ...area, strokes }, cellSize);

      expect(cellMask.mask.filter(Boolean)).toHaveLength(cellMask.cellCount);
      expect(countReachableCells(cellMask)).toBe(cellMask.cellCount);
    }),
    PROPERTY_OPTIONS
  );
});

// The mask is part of the stored format: a changed snapshot means that saved mazes change.
describe.each([
  ['a heart in two strokes', { ...WHOLE_AREA, strokes: TWO_STROKE_HEART }],
  ['a donut in a rectangle', { ...createRectArea(950, 50, -900, 560), strokes: DONUT }],
  [
    'a pentagram in a lasso',
    { ...createLassoArea(parsePoints('450,20 990,300 700,950 300,600')), strokes: PENTAGRAM },
  ],
  ['a connected fish', { ...CONNECTED_AREA, strokes: FISH }],
  [
    'a connected name, partly erased',
    { ...CONNECTED_AREA, strokes: [...BRUSH_EMMA, createEraserStroke('250,480 480,430')] },
  ],
])('golden mask of %s', (_, shape) => {
  it('is unchanged at cell size 20', () => {
    expect(formatMask(buildCellMask(shape, 20))).toMatchSnapshot();
  });

  it('is unchanged at cell sizes 4, 7 and 33', () => {
    const masks = [4, 7, 33].map(cellSize => formatMask(buildCellMask(shape, cellSize)));

    expect(createHash('sha256').update(masks.join()).digest('hex')).toMatchSnapshot();
  });
});
