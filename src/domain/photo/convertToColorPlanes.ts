import { blurPlane } from './blurPlane';
import type { ColorPlanes, RgbaImage } from './types';

/** Radius of the blur that suppresses sensor noise, in pixels. Larger values erase pen lines. */
const DENOISE_RADIUS = 1;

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
    redGreen[index] = (red - green) * 0.75;
    blueYellow[index] = (blue - (red + green) / 2) * 0.75;
  }
  return {
    luma: blurPlane({ width, height, values: luma }, DENOISE_RADIUS),
    redGreen: blurPlane({ width, height, values: redGreen }, DENOISE_RADIUS),
    blueYellow: blurPlane({ width, height, values: blueYellow }, DENOISE_RADIUS),
  };
}
