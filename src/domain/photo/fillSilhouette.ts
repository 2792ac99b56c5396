import { blurPlane } from './blurPlane';
import { findEnclosedPixels } from './findEnclosedPixels';
import { listRegions } from './listRegions';
import { addRegions, countPixels } from './pixelMask';
import type { Contrast, PixelMask, Plane } from './types';

/** An enclosed region shows the background when this share of it has the background's colour. */
const MIN_BACKGROUND_SHARE = 0.6;

/** Radius of the square in which the thickness of a region's rim is measured, in pixels. */
const RIM_RADIUS = 7;

/** A rim that covers less of that square is a pen line. A solid rim covers about half. */
const MIN_RIM_COVERAGE = 0.4;

/** A silhouette that is blank for more than this share is a line drawing and has no holes. */
const MAX_BLANK_SHARE = 0.55;

function hasBackgroundColor(region: number[], { distance, tolerance }: Contrast): boolean {
  const matches = region.filter(index => distance.values[index] <= tolerance);
  return matches.length >= MIN_BACKGROUND_SHARE * region.length;
}

function hasSolidRim(region: number[], solid: PixelMask, coverage: Plane): boolean {
  const { width, values } = solid;
  const rim = region.filter(
    index =>
      values[index - 1] || values[index + 1] || values[index - width] || values[index + width]
  );
  const totalCoverage = rim.reduce((sum, index) => sum + coverage.values[index], 0);
  return totalCoverage >= MIN_RIM_COVERAGE * rim.length;
}

/**
 * Adds to `foreground` what it encloses, except holes. A hole has the background's colour and a
 * solid rim; the paper inside a pen line and a light patch on the subject are filled.
 */
export function fillSilhouette(foreground: PixelMask, contrast: Contrast): PixelMask {
  const enclosedRegions = listRegions(findEnclosedPixels(foreground, contrast));
  const blankRegions = enclosedRegions.filter(region => hasBackgroundColor(region, contrast));
  const coloredRegions = enclosedRegions.filter(region => !blankRegions.includes(region));
  const solid = addRegions(foreground, coloredRegions);

  const blankArea = countPixels(blankRegions);
  const solidArea = solid.values.reduce((sum, value) => sum + value, 0);
  if (blankArea > MAX_BLANK_SHARE * (blankArea + solidArea)) return addRegions(solid, blankRegions);

  const coverage = blurPlane(solid, RIM_RADIUS);
  return addRegions(
    solid,
    blankRegions.filter(region => !hasSolidRim(region, solid, coverage))
  );
}
