import { labelComponents, selectComponents } from '@domain/geometry/components';
import { uniteRegions } from '@domain/geometry/region';

import { getQuantile } from './getQuantile';
import { listBorderIndexes } from './listBorderIndexes';
import { convertFlagsToRegion, measureOverlaps } from './pixelRegions';
import type { Contrast, Foreground } from './types';

/** The weakest edge that counts, in levels above the local mean. Lower finds fainter lines. */
const MIN_EDGE_THRESHOLD = 1.5;

/** The edge threshold is this multiple of the background's texture at `TEXTURE_QUANTILE`. */
const TEXTURE_FACTOR = 1.7;
const TEXTURE_QUANTILE = 0.9;

/** Distances from the image's edge at which the background's texture is sampled, in pixels. */
const TEXTURE_INSETS = [2, 5];

/** A distinct colour below this share of the local mean is the blurred fringe of an edge. */
const MIN_FRINGE_RATIO = 0.8;

/** A strong edge exceeds this multiple of the edge threshold. */
const STRONG_EDGE_FACTOR = 2.2;

/** A component is noise unless this many of its pixels are distinct colours or strong edges. */
const MIN_STRONG_PIXEL_COUNT = 6;

function computeEdgeThreshold({ distance, localMean }: Contrast, tolerance: number): number {
  const deviations = TEXTURE_INSETS.flatMap(inset => listBorderIndexes(distance, inset))
    .filter(index => localMean.values[index] <= tolerance)
    .map(index => Math.abs(distance.values[index] - localMean.values[index]));
  const texture = deviations.length > 0 ? getQuantile(deviations, TEXTURE_QUANTILE) : 0;
  return Math.max(MIN_EDGE_THRESHOLD, TEXTURE_FACTOR * texture);
}

/**
 * Finds the pixels that certainly belong to a subject: distinct colours and edges. A soft shadow
 * has neither, and nor has the interior of a grey subject.
 */
export function detectForeground(contrast: Contrast, tolerance: number): Foreground {
  const { width, values: distances } = contrast.distance;
  const { isDistinct } = contrast;
  const means = contrast.localMean.values;
  const threshold = computeEdgeThreshold(contrast, tolerance);
  const strongThreshold = STRONG_EDGE_FACTOR * threshold;

  const pixelCount = distances.length;
  const isColored = new Uint8Array(pixelCount);
  const isEdge = new Uint8Array(pixelCount);
  const isStrongEdge = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const distance = distances[index];
    const mean = means[index];
    if (isDistinct[index] === 1 && distance > MIN_FRINGE_RATIO * mean) isColored[index] = 1;
    if (distance - mean > threshold) isEdge[index] = 1;
    if (distance - mean > strongThreshold) isStrongEdge[index] = 1;
  }

  const [colored, edges, strongEdges] = [isColored, isEdge, isStrongEdge].map(flags =>
    convertFlagsToRegion(flags, width)
  );
  const candidates = labelComponents(uniteRegions(colored, edges), 8);
  const strongCounts = measureOverlaps(candidates, uniteRegions(colored, strongEdges));
  return {
    pixels: selectComponents(candidates, label => strongCounts[label] >= MIN_STRONG_PIXEL_COUNT),
    edges,
  };
}
