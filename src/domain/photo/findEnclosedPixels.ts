import { labelComponents, selectComponents } from '@domain/geometry/components';
import {
  intersectRegions,
  type Region,
  subtractRegion,
  uniteRegions,
} from '@domain/geometry/region';
import type { Size } from '@domain/geometry/types';

import { createBorderRegion, dilateRegion, invertRegion, measureOverlaps } from './pixelRegions';

export type Enclosure = {
  /** The pixels with no opening to the background. */
  sealed: Region;
  /** `sealed`, and the pixels whose only openings are small gaps. */
  enclosed: Region;
};

/**
 * Gaps of up to twice each radius are closed, in pixels. The smaller radii seal narrow limbs, into
 * which the larger ones do not fit.
 */
const GAP_RADII = [2, 4, 6];

/** Returns the components of `region` that overlap `seeds`. */
function selectSeeded(region: Region, seeds: Region): Region {
  const components = labelComponents(region, 4);
  const overlaps = measureOverlaps(components, seeds);
  return selectComponents(components, label => overlaps[label] > 0);
}

/**
 * Trapped-ball fill: returns the areas in which a square of `radius` fits, but into which it cannot
 * move from `seeds` without crossing `foreground`.
 */
function findTrappedPixels(
  foreground: Region,
  seeds: Region,
  radius: number,
  width: number
): Region {
  const centers = invertRegion(dilateRegion(foreground, radius, width), width);
  const reachedCenters = selectSeeded(centers, seeds);
  const reached = uniteRegions(dilateRegion(reachedCenters, radius, width), seeds);
  const unreached = invertRegion(uniteRegions(foreground, reached), width);
  return selectSeeded(unreached, subtractRegion(centers, reachedCenters));
}

/** Finds the pixels that `foreground` cuts off from the background at the image's border. */
export function findEnclosedPixels(
  foreground: Region,
  backgroundColored: Region,
  size: Size
): Enclosure {
  const seeds = intersectRegions(createBorderRegion(size), backgroundColored);
  const findTrapped = (radius: number): Region =>
    findTrappedPixels(foreground, seeds, radius, size.width);
  const sealed = findTrapped(0);
  return { sealed, enclosed: GAP_RADII.map(findTrapped).reduce(uniteRegions, sealed) };
}
