import { decode } from 'fast-png';

import type { RgbaImage } from '@domain/photo/types';

const OPAQUE = 255;

/** Decodes a PNG of 8 or 16 bits per sample, with a palette or 1 to 4 channels, to 8-bit RGBA. */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const { width, height, depth, channels, palette, data: samples } = decode(bytes);
  if (depth < 8) throw new Error(`PNG bit depth must be 8 or 16, but is ${depth}.`);

  const data = new Uint8ClampedArray(width * height * 4).fill(OPAQUE);
  const shift = depth - 8;
  const colorStride = channels >= 3 ? 1 : 0;
  const hasAlpha = channels === 2 || channels === 4;

  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const source = pixelIndex * channels;
    const target = pixelIndex * 4;
    if (palette && channels === 1) {
      data.set(palette[samples[source]], target);
    } else {
      data[target] = samples[source] >> shift;
      data[target + 1] = samples[source + colorStride] >> shift;
      data[target + 2] = samples[source + 2 * colorStride] >> shift;
      if (hasAlpha) data[target + 3] = samples[source + channels - 1] >> shift;
    }
  }
  return { width, height, data };
}
