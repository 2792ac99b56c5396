import { hashInt32 } from './hashInt32';

/**
 * Returns the int32 seed of maze number `index` in the series that starts at `seed`.
 *
 * The hash is a bijection that maps 0 to 0, so index 0 returns `seed` and no seed repeats within a
 * series. The hashed offset is multiplied by an odd number that depends on `seed`, so that a series
 * started from a derived seed does not retrace the original series.
 */
export function deriveSeed(seed: number, index: number): number {
  const oddMultiplier = hashInt32(seed) | 1;
  return (seed + Math.imul(hashInt32(index), oddMultiplier)) | 0;
}
