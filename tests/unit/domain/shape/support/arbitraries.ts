import fc from 'fast-check';

import type { Area, Stroke } from '@domain/shape/types';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

/** Includes positions beyond the canvas. */
const coordinateArbitrary = fc.integer({ min: -1000, max: 11_000 }).map(tenths => tenths / 10);
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 8 });

export const strokesArbitrary: fc.Arbitrary<Stroke[]> = fc.array(
  fc.record({
    points: pointsArbitrary,
    width: fc.constantFrom(2, 8, 45, 80),
    erase: fc.constantFrom(false, false, false, true),
    isBrush: fc.constantFrom(false, false, true),
  }),
  { maxLength: 6 }
);

export const areaArbitrary: fc.Arbitrary<Area> = fc.record({
  areaMode: fc.constantFrom('whole', 'rect', 'lasso'),
  areaRect: fc.option(
    fc.tuple(pointArbitrary, pointArbitrary).map(([a, b]) => ({ ...a, w: b.x - a.x, h: b.y - a.y }))
  ),
  lassoPoints: fc.option(pointsArbitrary),
  shouldConnectComponents: fc.boolean(),
});

export const cellSizeArbitrary = fc.integer({ min: 4, max: 40 });
