import {
  getRegionArea,
  intersectRegions,
  type Region,
  subtractRegion,
} from '@domain/geometry/region';

import { dilateRegion, erodeRegion } from './pixelRegions';

/** An outline pixel is sharp within this many pixels of an edge. */
const MAX_EDGE_DISTANCE = 2;

/** The share of the outline that must be sharp. The rest may be a closed gap or a dark shadow. */
const MIN_SHARP_SHARE = 0.65;

/** Returns whether `subject` ends at visible `edges`, as a band of a colour gradient does not. */
export function hasSharpOutline(subject: Region, edges: Region, width: number): boolean {
  const outline = subtractRegion(subject, erodeRegion(subject, 1, width));
  const sharpOutline = intersectRegions(outline, dilateRegion(edges, MAX_EDGE_DISTANCE, width));
  return getRegionArea(sharpOutline) >= MIN_SHARP_SHARE * getRegionArea(outline);
}
