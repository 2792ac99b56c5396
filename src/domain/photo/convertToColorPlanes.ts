import { blurPlane } from './blurPlane';
import type { ColorPlanes, RgbaImage } from './types';

/** Radius of the blur that suppresses sensor noise, in pixels. Larger values erase pen lines. */
const DENOISE_RADIUS = 1;

/** Scale of chroma against luma. At this value all three channels carry about the same noise. */
const CHROMA_WEIGHT = 0.5;

/** Splits `image` into denoised luma and chroma. Alpha is ignored. */
export function convertToColorPlanes({ width, height, data }: RgbaImage): ColorPlanes {
  const pixelCount = width * height;
  const luma = new Float32Array(pixelCount);
  const redGreen = new Float32Array(pixelCount);
  const blueYellow = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = data[index * 4];
    const green = data[index * 4 + 1];
    const blue = data[index * 4 + 2];
    luma[index] = (red + 2 * green + blue) / 4;
    redGreen[index] = (red - green) * CHROMA_WEIGHT;
    blueYellow[index] = (blue - (red + green) / 2) * CHROMA_WEIGHT;
  }
  return {
    luma: blurPlane({ width, height, values: luma }, DENOISE_RADIUS),
    redGreen: blurPlane({ width, height, values: redGreen }, DENOISE_RADIUS),
    blueYellow: blurPlane({ width, height, values: blueYellow }, DENOISE_RADIUS),
  };
}
