import { hashInt32 } from './hashInt32';

/** Returns a uniformly distributed integer from 0 to `bound - 1`. */
export type RandomInt = (bound: number) => number;

/**
 * Creates a Mulberry32 generator. Projects store only the seed, so its sequence is part of the
 * stored format. The modulo bias is below `bound / 2 ** 31`.
 */
export function createRandomInt(seed: number): RandomInt {
  // All seeds share one cycle of 2 ** 32 states. Hashing puts related seeds far apart on it.
  let state = hashInt32(seed);
  const { imul } = Math;
  return bound => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 1) % bound;
  };
}
