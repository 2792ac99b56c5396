import type { PixelMask, Plane } from './types';

/** Returns each pixel's chamfer distance to the nearest set pixel of `mask`, in pixels. */
export function computeClearance({ width, height, values: mask }: PixelMask): Plane {
  const values = new Float32Array(mask.length);
  for (let index = 0; index < mask.length; index++) values[index] = mask[index] ? 0 : Infinity;
  propagateForward(values, width);
  propagateForward(values.reverse(), width);
  return { width, height, values: values.reverse() };
}

/** Lowers each distance to what its left and three upper neighbours allow. */
function propagateForward(distances: Float32Array, width: number): void {
  const { SQRT2 } = Math;
  for (let index = 0; index < distances.length; index++) {
    let distance = distances[index];
    if (distance === 0) continue;
    const x = index % width;
    if (x > 0 && distances[index - 1] + 1 < distance) distance = distances[index - 1] + 1;
    if (index >= width) {
      const above = index - width;
      if (distances[above] + 1 < distance) distance = distances[above] + 1;
      if (x > 0 && distances[above - 1] + SQRT2 < distance) distance = distances[above - 1] + SQRT2;
      if (x < width - 1 && distances[above + 1] + SQRT2 < distance) {
        distance = distances[above + 1] + SQRT2;
      }
    }
    distances[index] = distance;
  }
}
