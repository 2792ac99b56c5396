import fc from 'fast-check';

import { rasterizeStrokes, type StrokeRaster } from '@domain/shape/rasterizeStrokes';

import { PROPERTY_OPTIONS, strokesArbitrary } from './support/arbitraries';
import { BRUSH_EMMA, createEraserStroke, DONUT, FISH } from './support/drawings';

/** Jest compares strings much faster than typed arrays. */
function serializeRaster({ penLines, penBitmap, brushBitmap }: StrokeRaster) {
  return { penLines, penBitmap: penBitmap.join(), brushBitmap: brushBitmap?.join() };
}

function expectSameRaster(actual: StrokeRaster, expected: StrokeRaster) {
  expect(serializeRaster(actual)).toEqual(serializeRaster(expected));
}

it('extends a previous raster to the raster of all strokes', () => {
  fc.assert(
    fc.property(strokesArbitrary, strokesArbitrary, (earlier, added) => {
      const strokes = [...earlier, ...added];

      const extended = rasterizeStrokes(strokes, rasterizeStrokes(earlier));

      expectSameRaster(extended, rasterizeStrokes(strokes));
    }),
    PROPERTY_OPTIONS
  );
});

it('ignores the previous raster of another drawing', () => {
  expectSameRaster(rasterizeStrokes(FISH, rasterizeStrokes(DONUT)), rasterizeStrokes(FISH));
});

it('ignores a previous raster that has an undone stroke', () => {
  const strokes = BRUSH_EMMA.slice(0, -1);

  const undone = rasterizeStrokes(strokes, rasterizeStrokes(BRUSH_EMMA));

  expectSameRaster(undone, rasterizeStrokes(strokes));
});

it('leaves the previous raster unchanged', () => {
  const strokes = [...BRUSH_EMMA, ...FISH];
  const previous = rasterizeStrokes(strokes);

  rasterizeStrokes([...strokes, ...DONUT], previous);
  rasterizeStrokes([...strokes, createEraserStroke('0,500 1000,500')], previous);

  expectSameRaster(previous, rasterizeStrokes(strokes));
});
