import fc from 'fast-check';

import { convertRegionToMask } from '@domain/geometry/region';
import { traceContours } from '@domain/geometry/traceContours';

import { isInPolygons } from './support/isInPolygons';
import { parseRegion, REGION_SIZE, regionArbitrary } from './support/regions';

it('returns one contour for the outline and one for the hole', () => {
  expect(traceContours(parseRegion('###', '#.#', '###'))).toHaveLength(2);
});

it('encloses exactly the pixels of any region', () => {
  fc.assert(
    fc.property(regionArbitrary, region => {
      // Contours pass through row centres, so each row is doubled and probed between its copies.
      const doubledRegion = region.flatMap(runs => [runs, runs]);
      const contours = traceContours(doubledRegion);
      const expectedMask = convertRegionToMask(region, REGION_SIZE);

      const mask = expectedMask.map((_, index) =>
        isInPolygons(contours, {
          x: (index % REGION_SIZE) + 0.5,
          y: 2 * Math.floor(index / REGION_SIZE) + 1,
        })
      );
      expect(mask).toEqual(expectedMask);
    }),
    { seed: 1 }
  );
});
