import { getRegionArea, intersectRegions, type Region } from '@domain/geometry/region';

import { convertToColorPlanes } from './convertToColorPlanes';
import { fillSilhouette } from './fillSilhouette';
import { findSheet } from './findSheet';
import { fillRows, invertRegion } from './pixelRegions';
import { segmentByColor } from './segmentByColor';
import { segmentInsideFrame } from './segmentInsideFrame';
import { selectSubject } from './selectSubject';
import { isFramedPicture, readOpaquePixels } from './transparency';
import type { RgbaImage } from './types';

/** A subject that covers more than this share of a sheet of paper is that sheet. */
const MAX_SHEET_COVERAGE = 0.9;

function findInTransparentImage(image: RgbaImage, opaquePixels: Region): Region | null {
  if (isFramedPicture(opaquePixels, image.width)) {
    return segmentInsideFrame(convertToColorPlanes(image), opaquePixels);
  }
  const silhouette = fillSilhouette(opaquePixels, invertRegion(opaquePixels, image.width), image);
  return selectSubject(silhouette, opaquePixels, image);
}

function coversSheet(subject: Region, sheet: Region): boolean {
  return (
    getRegionArea(intersectRegions(fillRows(subject), sheet)) >
    MAX_SHEET_COVERAGE * getRegionArea(sheet)
  );
}

/** A drawing on a sheet of paper takes precedence over the sheet itself. */
function findInOpaqueImage(image: RgbaImage): Region | null {
  const planes = convertToColorPlanes(image);
  const subject = segmentByColor(planes);
  const sheet = findSheet(planes);
  if (!sheet || (subject && !coversSheet(subject, sheet))) return subject;
  return segmentInsideFrame(planes, sheet) ?? subject;
}

/** Returns the pixels of the image's subject, or null when there is no clear subject. */
export function findSubject(image: RgbaImage): Region | null {
  const opaquePixels = readOpaquePixels(image);
  return opaquePixels ? findInTransparentImage(image, opaquePixels) : findInOpaqueImage(image);
}
