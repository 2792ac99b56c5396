import { blurPlane } from './blurPlane';
import { getQuantile } from './getQuantile';
import { listBorderIndexes } from './listBorderIndexes';
import { listRegions } from './listRegions';
import { createMask } from './pixelMask';
import type { Contrast, PixelMask, Plane } from './types';

/** Radius of the mean that a pixel is compared with. Larger values take shadows for edges. */
const EDGE_RADIUS = 3;

/** The weakest edge that counts, in levels above the local mean. Lower values find fainter lines. */
const MIN_EDGE_THRESHOLD = 1.5;

/** The edge threshold is this multiple of the background's texture at `TEXTURE_QUANTILE`. */
const TEXTURE_FACTOR = 2;
const TEXTURE_QUANTILE = 0.9;

/** Distances from the image's edge at which the background's texture is sampled, in pixels. */
const TEXTURE_INSETS = [2, 5];

/** A distinct colour below this share of the local mean is the blurred fringe of an edge. */
const MIN_FRINGE_RATIO = 0.8;

/** A region is noise unless it has this many pixels at twice the edge threshold. */
const MIN_STRONG_PIXEL_COUNT = 6;

function computeEdgeThreshold({ distance, tolerance }: Contrast, localMean: Plane): number {
  const deviations = TEXTURE_INSETS.flatMap(inset => listBorderIndexes(distance, inset))
    .filter(index => localMean.values[index] <= tolerance)
    .map(index => Math.abs(distance.values[index] - localMean.values[index]));
  const texture = deviations.length > 0 ? getQuantile(deviations, TEXTURE_QUANTILE) : 0;
  return Math.max(MIN_EDGE_THRESHOLD, TEXTURE_FACTOR * texture);
}

/**
 * Marks the pixels that certainly belong to a subject: distinct colours, pen lines and the inner
 * side of sharp edges. A soft shadow has none of these. A grey subject's interior stays unmarked.
 */
export function detectForeground(contrast: Contrast): PixelMask {
  const { width, height, values: distance } = contrast.distance;
  const distinctColors = contrast.distinctColors.values;
  const localMean = blurPlane(contrast.distance, EDGE_RADIUS);
  const means = localMean.values;
  const threshold = computeEdgeThreshold(contrast, localMean);

  const values = new Uint8Array(distance.length);
  for (let index = 0; index < values.length; index++) {
    const isEdge = distance[index] - means[index] > threshold;
    if (isEdge || (distinctColors[index] && distance[index] > MIN_FRINGE_RATIO * means[index])) {
      values[index] = 1;
    }
  }

  const isStrong = (index: number): boolean =>
    distinctColors[index] === 1 || distance[index] - means[index] > 2 * threshold;
  const regions = listRegions({ width, height, values }).filter(
    region => region.filter(isStrong).length >= MIN_STRONG_PIXEL_COUNT
  );
  return createMask(contrast.distance, regions);
}
