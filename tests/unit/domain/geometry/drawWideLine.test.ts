import fc from 'fast-check';

import { createBitmap, isPixelSet } from '@domain/geometry/bitmap';
import { getDistance } from '@domain/geometry/distance';
import { drawWideLine } from '@domain/geometry/drawWideLine';
import { projectOntoSegment } from '@domain/geometry/segment';
import type { Point } from '@domain/geometry/types';

const WINDOW_SIZE = 48;
const PIXEL_CENTERS = Array.from({ length: WINDOW_SIZE * WINDOW_SIZE }, (_, index) => ({
  x: (index % WINDOW_SIZE) + 0.5,
  y: Math.floor(index / WINDOW_SIZE) + 0.5,
}));

// Few distinct values, so that horizontal, vertical and zero-length segments are common.
const coordinateArbitrary = fc.integer({ min: -1, max: 8 }).map(step => step * 5.3);
const lineArbitrary = fc.array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), {
  minLength: 1,
  maxLength: 7,
});

function getDistanceToLine(point: Point, line: Point[]) {
  return Math.min(
    ...line.map((from, index) =>
      getDistance(point, projectOntoSegment(point, from, line[index + 1] ?? from))
    )
  );
}

it('sets exactly the pixels within half the width of any polyline', () => {
  fc.assert(
    fc.property(lineArbitrary, fc.integer({ min: 2, max: 30 }), (line, width) => {
      const bitmap = createBitmap();
      drawWideLine(bitmap, line, width, true);

      const wrongPixels = PIXEL_CENTERS.filter(center => {
        const margin = width / 2 - getDistanceToLine(center, line);
        return Math.abs(margin) > 1e-6 && isPixelSet(bitmap, center.x, center.y) !== margin > 0;
      });
      expect(wrongPixels).toEqual([]);
    }),
    { seed: 1, numRuns: 200 }
  );
});
