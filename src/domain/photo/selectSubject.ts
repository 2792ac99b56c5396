import { labelComponents, selectComponents } from '@domain/geometry/components';
import { getRegionArea, intersectRegions, type Region } from '@domain/geometry/region';
import type { Size } from '@domain/geometry/types';

import { createBorderRegion, erodeRegion, measureOverlaps } from './pixelRegions';

/** A component that covers more of the image's border is the ground or a wall. */
const MAX_BORDER_SHARE = 0.4;

/** A component on the border that reaches fewer pixels inwards, on average, is a strip of table. */
const MIN_BORDER_DEPTH = 20;

/** A component smaller than this share of the largest one is dust or a caption. */
const MIN_PART_RATIO = 0.06;

/** Erosion by this radius removes pen lines, which have no room for a maze. */
const LINE_RADIUS = 3;

/** The share of the image that the subject must cover after that erosion. */
const MIN_CORE_SHARE = 0.005;

/** More parts than this are a pattern or a page of text. */
const MAX_PART_COUNT = 26;

/** The parts must hold this share of the foreground; otherwise the image is cluttered. */
const MIN_FOREGROUND_SHARE = 0.7;

function removeSurroundings(silhouette: Region, size: Size): Region {
  const border = createBorderRegion(size);
  const maxBorderLength = MAX_BORDER_SHARE * getRegionArea(border);
  const components = labelComponents(silhouette, 8);
  const borderLengths = measureOverlaps(components, border);
  return selectComponents(
    components,
    label =>
      borderLengths[label] <= maxBorderLength &&
      components.areas[label] >= MIN_BORDER_DEPTH * borderLengths[label]
  );
}

/**
 * Keeps the main parts of `silhouette`, which is `foreground` with its interior filled. Returns
 * null when they do not make a clear subject.
 */
export function selectSubject(silhouette: Region, foreground: Region, size: Size): Region | null {
  const candidates = labelComponents(removeSurroundings(silhouette, size), 8);
  const minPartArea = MIN_PART_RATIO * candidates.areas.reduce((a, b) => Math.max(a, b), 0);
  const partCount = candidates.areas.filter(area => area >= minPartArea).length;
  const subject = selectComponents(candidates, label => candidates.areas[label] >= minPartArea);

  const measureForeground = (region: Region): number =>
    getRegionArea(intersectRegions(region, foreground));
  const isClear =
    getRegionArea(erodeRegion(subject, LINE_RADIUS, size.width)) >=
      MIN_CORE_SHARE * size.width * size.height &&
    measureForeground(subject) >= MIN_FOREGROUND_SHARE * measureForeground(candidates.region) &&
    partCount <= MAX_PART_COUNT;
  return isClear ? subject : null;
}
