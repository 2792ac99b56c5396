import type { Region } from '@domain/geometry/region';

import { getQuantile } from './getQuantile';
import { invertRegion } from './pixelRegions';
import { samplePlane } from './samplePlane';
import type { Contrast } from './types';

/** The foreground's median contrast must be this multiple of the background's unevenness. */
const MIN_CONTRAST_RATIO = 12;

/** Unevenness is the spread between these quantiles. The upper one leaves out cast shadows. */
const LOWER_QUANTILE = 0.1;
const UPPER_QUANTILE = 0.6;

/**
 * Returns whether `foreground` stands out from what lies outside `silhouette`. It does not in a
 * scene whose border only happens to be smooth. Fine noise averages out of the comparison.
 */
export function hasClearContrast(
  foreground: Region,
  silhouette: Region,
  { distance, localMean }: Contrast
): boolean {
  const foregroundSamples = samplePlane(distance, foreground);
  const backgroundSamples = samplePlane(localMean, invertRegion(silhouette, distance.width));
  if (foregroundSamples.length === 0 || backgroundSamples.length === 0) return false;

  const unevenness =
    getQuantile(backgroundSamples, UPPER_QUANTILE) - getQuantile(backgroundSamples, LOWER_QUANTILE);
  return getQuantile(foregroundSamples, 0.5) >= MIN_CONTRAST_RATIO * unevenness;
}
