import { countPoints } from '@domain/shape/countPoints';

import { createBrushStroke, createEraserStroke, createPenStroke } from './support/drawings';

it('counts the points of pen, brush and eraser strokes', () => {
  const strokes = [
    createPenStroke('0,0 1,1 2,0'),
    createBrushStroke('5,5 6,6'),
    createEraserStroke('9,9'),
  ];

  expect(countPoints(strokes)).toBe(6);
});
