import fc from 'fast-check';

import type { CellMask } from '@domain/shape/types';

import { connectedMaskArbitrary } from './cellMasks';

/** Runs `assertion` on a fixed series of random connected masks, each with a random int32 seed. */
export function assertForRandomMasks(assertion: (cellMask: CellMask, seed: number) => void) {
  fc.assert(fc.property(connectedMaskArbitrary, fc.integer(), assertion), {
    seed: 1,
    numRuns: 150,
  });
}
