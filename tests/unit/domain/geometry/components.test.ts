import {
  findLargestComponent,
  labelComponents,
  selectComponents,
} from '@domain/geometry/components';

import { parseRegion } from './support/regions';

const DIAGONAL = parseRegion('#..#', '.##.');

it('separates diagonal runs with a connectivity of 4', () => {
  expect(labelComponents(DIAGONAL, 4).areas).toEqual([1, 1, 2]);
});

it('connects diagonal runs with a connectivity of 8', () => {
  expect(labelComponents(DIAGONAL, 8).areas).toEqual([4]);
});

it('merges branches that meet in a later row', () => {
  expect(labelComponents(parseRegion('#.#.#', '#.###', '###..'), 4).areas).toEqual([10]);
});

it('selects components by label', () => {
  expect(selectComponents(labelComponents(DIAGONAL, 4), label => label > 0)).toEqual(
    parseRegion('...#', '.##.')
  );
});

it('prefers the first of two equally large components', () => {
  expect(findLargestComponent(labelComponents(parseRegion('#.##.##'), 4))).toBe(1);
});
