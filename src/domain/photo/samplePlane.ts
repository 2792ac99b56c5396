import type { Region } from '@domain/geometry/region';

import type { Plane } from './types';

/** Every nth pixel of a region is sampled. Smaller values are slower. */
const SAMPLE_STRIDE = 13;

/** Returns an evenly spread sample of the values that `plane` has in `region`. */
export function samplePlane({ width, values }: Plane, region: Region): number[] {
  const samples: number[] = [];
  let skipCount = 0;
  region.forEach((runs, y) => {
    for (let index = 0; index < runs.length; index += 2) {
      let x = runs[index] + skipCount;
      for (; x < runs[index + 1]; x += SAMPLE_STRIDE) samples.push(values[y * width + x]);
      skipCount = x - runs[index + 1];
    }
  });
  return samples;
}
