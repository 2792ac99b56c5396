import { blurPlane } from './blurPlane';
import { convertFlagsToRegion } from './pixelRegions';
import type { Background, ColorPlanes, Contrast } from './types';

/** A shadow or highlight changes luma by at most this share of the background's luma... */
const MAX_SHADING_RATIO = 0.55;
/** ...or by this many levels, which applies on a dark background. */
const MAX_SHADING_LEVELS = 50;

/** A shadow or highlight changes chroma by at most this many levels beyond the tolerance. */
const MAX_SHADING_CHROMA = 10;

/** Added to both lumas before their ratio is taken. Keeps the ratio finite near black. */
const LUMA_OFFSET = 16;

/** Radius of the local mean, in pixels. Larger values take soft shadows for edges. */
const LOCAL_MEAN_RADIUS = 3;

/** Compares each pixel of `planes` with the background at the same position. */
export function measureContrast(planes: ColorPlanes, background: Background): Contrast {
  const { width, height, values: luma } = planes.luma;
  const redGreen = planes.redGreen.values;
  const blueYellow = planes.blueYellow.values;
  const backgroundLuma = background.planes.luma.values;
  const backgroundRedGreen = background.planes.redGreen.values;
  const backgroundBlueYellow = background.planes.blueYellow.values;
  const { tolerance } = background;
  const squaredChromaLimit = (MAX_SHADING_CHROMA + tolerance) ** 2;
  const { abs, sqrt } = Math;

  const pixelCount = width * height;
  const distance = new Float32Array(pixelCount);
  const isBackgroundColored = new Uint8Array(pixelCount);
  const isDistinct = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const expectedLuma = backgroundLuma[index];
    const lumaChange = abs(luma[index] - expectedLuma);
    // A shadow scales chroma along with luma.
    const shading =
      luma[index] < expectedLuma ? (luma[index] + LUMA_OFFSET) / (expectedLuma + LUMA_OFFSET) : 1;
    const redGreenChange = redGreen[index] - backgroundRedGreen[index] * shading;
    const blueYellowChange = blueYellow[index] - backgroundBlueYellow[index] * shading;
    const squaredChromaChange =
      redGreenChange * redGreenChange + blueYellowChange * blueYellowChange;

    distance[index] = sqrt(lumaChange * lumaChange + squaredChromaChange);
    if (distance[index] <= tolerance) {
      isBackgroundColored[index] = 1;
      continue;
    }
    const exceedsShading =
      lumaChange > MAX_SHADING_LEVELS && lumaChange > MAX_SHADING_RATIO * expectedLuma;
    if (exceedsShading || squaredChromaChange > squaredChromaLimit) isDistinct[index] = 1;
  }
  return {
    distance: { width, height, values: distance },
    localMean: blurPlane({ width, height, values: distance }, LOCAL_MEAN_RADIUS),
    backgroundColored: convertFlagsToRegion(isBackgroundColored, width),
    isDistinct,
  };
}
