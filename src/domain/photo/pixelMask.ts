import type { Size } from '@domain/geometry/types';

import type { PixelMask } from './types';

/** Returns a copy of `mask` in which the pixels of `regions` are set too. */
export function addRegions(mask: PixelMask, regions: number[][]): PixelMask {
  const values = mask.values.slice();
  for (const region of regions) {
    for (let position = 0; position < region.length; position++) values[region[position]] = 1;
  }
  return { ...mask, values };
}

/** Returns a mask of `size` in which exactly the pixels of `regions` are set. */
export function createMask({ width, height }: Size, regions: number[][]): PixelMask {
  return addRegions({ width, height, values: new Uint8Array(width * height) }, regions);
}

export function countPixels(regions: number[][]): number {
  return regions.reduce((pixelCount, region) => pixelCount + region.length, 0);
}
