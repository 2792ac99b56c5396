import {
  convertRegionToMask,
  getRegionArea,
  intersectRegions,
  isInRegion,
  subtractRegion,
  uniteRegions,
} from '@domain/geometry/region';

import { parseRegion } from './support/regions';

const A = parseRegion('###..##.', '........');
const B = parseRegion('.#.##.##', '..##....');

it('intersects two regions', () => {
  expect(intersectRegions(A, B)).toEqual(parseRegion('.#....#.', '........'));
});

it('merges adjacent runs in a union', () => {
  expect(uniteRegions(A, B)).toEqual(parseRegion('########', '..##....'));
});

it('subtracts a region', () => {
  expect(subtractRegion(A, B)).toEqual(parseRegion('#.#..#..', '........'));
});

it('sums the run lengths as the area', () => {
  expect(getRegionArea(B)).toBe(7);
});

it('includes the start of a run and excludes its end', () => {
  expect([1.9, 2, 3.9, 4].map(x => isInRegion(B, { x, y: 1.5 }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('excludes a point beyond the last row', () => {
  expect(isInRegion(B, { x: 2, y: 2 })).toBe(false);
});

it('converts to a row-major mask', () => {
  expect(convertRegionToMask(parseRegion('.#', '#.'), 2)).toEqual([false, true, true, false]);
});
