import fc from 'fast-check';

import { deriveSeed } from '@domain/maze/deriveSeed';

const SERIES_LENGTH = 100;

function listSeries(seed: number) {
  return Array.from({ length: SERIES_LENGTH }, (_, index) => deriveSeed(seed, index));
}

function assertForRandomSeeds(assertion: (seed: number) => void) {
  fc.assert(fc.property(fc.integer(), assertion), { seed: 1 });
}

describe('deriveSeed', () => {
  it('returns the seed itself at index 0', () => {
    assertForRandomSeeds(seed => expect(deriveSeed(seed, 0)).toBe(seed));
  });

  it('returns int32 values', () => {
    assertForRandomSeeds(seed => {
      const series = listSeries(seed);
      expect([...Int32Array.from(series)]).toEqual(series);
    });
  });

  it('repeats no seed within a series', () => {
    assertForRandomSeeds(seed => expect(new Set(listSeries(seed)).size).toBe(SERIES_LENGTH));
  });

  it('gives consecutive seeds disjoint series', () => {
    expect(new Set([...listSeries(7), ...listSeries(8)]).size).toBe(2 * SERIES_LENGTH);
  });

  it('does not retrace a series from one of its own seeds', () => {
    const derivedSeries = listSeries(deriveSeed(7, 1)).slice(1);
    expect(listSeries(7).filter(seed => derivedSeries.includes(seed))).toEqual([]);
  });
});
