import { fillStrokes } from '@domain/shape/fillStrokes';
import { limitCellSize } from '@domain/shape/limitCellSize';

import { createBox, createRectArea, WHOLE_AREA } from './support/drawings';

const FULL_CANVAS = fillStrokes([createBox(0, 0, 1000)]);

it('raises a size that gives more than 40,000 cells', () => {
  expect(limitCellSize(FULL_CANVAS, createRectArea(0, 0, 804, 800), 4)).toBe(5);
});

it('keeps a size that gives exactly 40,000 cells', () => {
  expect(limitCellSize(FULL_CANVAS, createRectArea(0, 0, 800, 800), 4)).toBe(4);
});

it('keeps a large size', () => {
  expect(limitCellSize(FULL_CANVAS, WHOLE_AREA, 20)).toBe(20);
});
