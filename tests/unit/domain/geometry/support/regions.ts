import fc from 'fast-check';

import type { Region } from '@domain/geometry/region';

export const REGION_SIZE = 8;

/** Parses rows in which `#` is a member of the region. */
export function parseRegion(...rows: string[]): Region {
  return rows.map(row =>
    [...row.matchAll(/#+/g)].flatMap(run => [run.index, run.index + run[0].length])
  );
}

const rowArbitrary = fc.string({
  unit: fc.constantFrom('#', '.'),
  minLength: REGION_SIZE,
  maxLength: REGION_SIZE,
});

export const regionArbitrary = fc
  .array(rowArbitrary, { minLength: REGION_SIZE, maxLength: REGION_SIZE })
  .map(rows => parseRegion(...rows));
