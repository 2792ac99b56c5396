import { labelComponents, selectComponents } from '@domain/geometry/components';
import {
  getRegionArea,
  intersectRegions,
  type Region,
  subtractRegion,
  uniteRegions,
} from '@domain/geometry/region';
import type { Size } from '@domain/geometry/types';

import { findEnclosedPixels } from './findEnclosedPixels';
import { dilateRegion, erodeRegion, measureOverlaps } from './pixelRegions';

/** An enclosed area is blank when this share of it has the background's colour. */
const MIN_BLANK_SHARE = 0.6;

/** A silhouette that is blank for more than this share is a line drawing and has no holes. */
const MAX_HOLE_SHARE = 0.55;

/** A rim is thick where a square of this radius fits into it. A marker line is thinner. */
const THICK_RIM_RADIUS = 3;

/** The share of its rim that must be thick for a sealed area to stay open, as in a donut. */
const MIN_SEALED_THICK_SHARE = 0.65;

/** The same share for an area with a gap, such as the space between two legs. */
const MIN_GAPPED_THICK_SHARE = 0.25;

function selectBlankAreas(enclosed: Region, backgroundColored: Region, width: number): Region {
  // The outermost pixels are blended with the foreground's colour.
  const interior = erodeRegion(enclosed, 1, width);
  const components = labelComponents(enclosed, 4);
  const interiorAreas = measureOverlaps(components, interior);
  const blankAreas = measureOverlaps(components, intersectRegions(interior, backgroundColored));
  return selectComponents(
    components,
    label => blankAreas[label] > MIN_BLANK_SHARE * interiorAreas[label]
  );
}

function selectHoles(blank: Region, sealed: Region, solid: Region, width: number): Region {
  const nearRim = dilateRegion(solid, 1, width);
  const thickCenters = erodeRegion(solid, THICK_RIM_RADIUS, width);
  const nearThickRim = dilateRegion(thickCenters, THICK_RIM_RADIUS + 2, width);

  const components = labelComponents(blank, 4);
  const sealedAreas = measureOverlaps(components, sealed);
  const rimLengths = measureOverlaps(components, nearRim);
  const thickRimLengths = measureOverlaps(components, intersectRegions(nearRim, nearThickRim));
  return selectComponents(components, label => {
    const minShare = sealedAreas[label] > 0 ? MIN_SEALED_THICK_SHARE : MIN_GAPPED_THICK_SHARE;
    return thickRimLengths[label] >= minShare * rimLengths[label];
  });
}

/**
 * Adds to `foreground` what it encloses, except holes. A hole has the background's colour and a
 * thick rim; the paper inside a pen line and a light patch on the subject are filled.
 */
export function fillSilhouette(foreground: Region, backgroundColored: Region, size: Size): Region {
  const { sealed, enclosed } = findEnclosedPixels(foreground, backgroundColored, size);
  const filled = uniteRegions(foreground, enclosed);
  const blank = selectBlankAreas(enclosed, backgroundColored, size.width);
  if (getRegionArea(blank) > MAX_HOLE_SHARE * getRegionArea(filled)) return filled;

  const solid = subtractRegion(filled, blank);
  return subtractRegion(filled, selectHoles(blank, sealed, solid, size.width));
}
