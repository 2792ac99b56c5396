import type { PixelMask, RgbaImage } from './types';

/** The lowest alpha that counts as opaque. A drop shadow stays below it. */
const MIN_OPAQUE_ALPHA = 128;

/** An image that is opaque for more than this share has a frame or rounded corners, not a cutout. */
const MAX_CUTOUT_SHARE = 0.8;

export function readOpaquePixels({ width, height, data }: RgbaImage): PixelMask {
  const values = new Uint8Array(width * height);
  for (let index = 0; index < values.length; index++) {
    if (data[index * 4 + 3] >= MIN_OPAQUE_ALPHA) values[index] = 1;
  }
  return { width, height, values };
}

export function isCutout({ values }: PixelMask): boolean {
  return values.reduce((sum, value) => sum + value, 0) <= MAX_CUTOUT_SHARE * values.length;
}
