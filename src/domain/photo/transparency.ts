import { getRegionArea, type Region } from '@domain/geometry/region';

import { convertFlagsToRegion, fillRows } from './pixelRegions';
import type { RgbaImage } from './types';

/** The lowest alpha that counts as opaque. A drop shadow stays below it. */
const MIN_OPAQUE_ALPHA = 128;

/** A framed picture covers at least this share of the image. */
const MIN_PICTURE_SHARE = 0.7;

/** A framed picture fills at least this share of its bounding box. A disc fills 0.79. */
const MIN_BOUNDS_SHARE = 0.9;

/** Returns the opaque pixels of `image`, or null when all of them are. */
export function readOpaquePixels({ width, height, data }: RgbaImage): Region | null {
  const pixelCount = width * height;
  const isOpaque = new Uint8Array(pixelCount).fill(1);
  for (let index = 0; index < pixelCount; index++) {
    if (data[index * 4 + 3] < MIN_OPAQUE_ALPHA) isOpaque[index] = 0;
  }
  return isOpaque.includes(0) ? convertFlagsToRegion(isOpaque, width) : null;
}

/** Returns whether transparency only frames a picture, rather than cutting out a subject. */
export function isFramedPicture(opaquePixels: Region, width: number): boolean {
  const area = getRegionArea(opaquePixels);
  if (area < MIN_PICTURE_SHARE * width * opaquePixels.length) return false;

  const rowLengths = fillRows(opaquePixels)
    .filter(runs => runs.length > 0)
    .map(([start, end]) => end - start);
  return area >= MIN_BOUNDS_SHARE * Math.max(...rowLengths) * rowLengths.length;
}
