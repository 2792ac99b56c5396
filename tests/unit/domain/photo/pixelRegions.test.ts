import fc from 'fast-check';

import { labelComponents } from '@domain/geometry/components';
import { convertRegionToMask } from '@domain/geometry/region';
import {
  convertFlagsToRegion,
  dilateRegion,
  erodeRegion,
  measureOverlaps,
} from '@domain/photo/pixelRegions';

const SIDE = 16;

describe('convertFlagsToRegion', () => {
  it('ends a run at the end of its row', () => {
    expect(convertFlagsToRegion(Uint8Array.of(1, 0, 1, 1, 0, 0), 3)).toEqual([
      [0, 1, 2, 3],
      [0, 1],
    ]);
  });
});

describe('dilateRegion', () => {
  it('sets exactly the pixels within the radius of a set pixel', () => {
    const pixelIndexes = fc.array(fc.nat(SIDE * SIDE - 1), { maxLength: 4 });
    const property = fc.property(pixelIndexes, fc.nat(6), (indexes, radius) => {
      const flags = new Uint8Array(SIDE * SIDE).map((_, index) => Number(indexes.includes(index)));
      const isNear = (a: number, b: number) =>
        Math.abs((a % SIDE) - (b % SIDE)) <= radius &&
        Math.abs(Math.floor(a / SIDE) - Math.floor(b / SIDE)) <= radius;
      const expected = Array.from(flags, (_, index) => indexes.some(other => isNear(index, other)));

      const dilated = dilateRegion(convertFlagsToRegion(flags, SIDE), radius, SIDE);

      expect(convertRegionToMask(dilated, SIDE)).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('erodeRegion', () => {
  it("does not erode from the image's edge", () => {
    expect(
      erodeRegion(
        [
          [0, 4],
          [0, 4],
        ],
        1,
        6
      )
    ).toEqual([
      [0, 3],
      [0, 3],
    ]);
  });
});

describe('measureOverlaps', () => {
  it('counts the shared pixels of each component', () => {
    const components = labelComponents([[0, 4, 6, 8, 10, 12]], 4);
    expect(measureOverlaps(components, [[0, 1, 2, 7]])).toEqual([3, 1, 0]);
  });
});
