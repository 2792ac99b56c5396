import fc from 'fast-check';

import { fillStrokes } from '@domain/shape/fillStrokes';
import { findCellSizeRange } from '@domain/shape/findCellSizeRange';
import { layOutCells } from '@domain/shape/layOutCells';

import { areaArbitrary, PROPERTY_OPTIONS, strokesArbitrary } from './support/arbitraries';
import { createBox, createCircle, createRectArea, WHOLE_AREA } from './support/drawings';

const FULL_CANVAS = fillStrokes([createBox(0, 0, 1000)]);

it('starts above the size that gives more than 40,000 cells', () => {
  expect(findCellSizeRange(FULL_CANVAS, WHOLE_AREA)).toEqual({ min: 5, max: 40 });
});

it('ends at the largest size that gives 200 cells in the area', () => {
  expect(findCellSizeRange(FULL_CANVAS, createRectArea(0, 0, 200, 100))).toEqual({
    min: 4,
    max: 10,
  });
});

it('is null when no size gives 200 cells', () => {
  expect(findCellSizeRange(fillStrokes([createCircle(500, 500, 25)]), WHOLE_AREA)).toBeNull();
});

it('ends at the largest usable size for any drawing', () => {
  fc.assert(
    fc.property(strokesArbitrary, areaArbitrary, (strokes, area) => {
      const fill = fillStrokes(strokes);
      const sizes = Array.from({ length: 37 }, (_, index) => index + 4).filter(cellSize => {
        const { cellCount } = layOutCells(fill, area, cellSize);
        return cellCount >= 200 && cellCount <= 40_000;
      });

      expect(findCellSizeRange(fill, area)?.max).toBe(sizes.at(-1));
    }),
    PROPERTY_OPTIONS
  );
});
