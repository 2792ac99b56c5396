import { intersectRegions, type Region } from '@domain/geometry/region';

import { erodeRegion, fillRows } from './pixelRegions';
import { segmentByColor } from './segmentByColor';
import type { ColorPlanes, Plane } from './types';

/** Pixels along the frame's edge that are ignored, since the surroundings bleed into them. */
const FRAME_MARGIN = 3;

/** Replaces everything outside `interior`, which has one run per row, with a nearby value in it. */
function extendPlane(plane: Plane, interior: Region): Plane {
  const { width, height } = plane;
  const values = new Float32Array(width * height);
  let sourceY = interior.findIndex(runs => runs.length > 0);
  for (let y = 0; y < height; y++) {
    if (interior[y].length > 0) sourceY = y;
    const [start, end] = interior[sourceY];
    const row = values.subarray(y * width, (y + 1) * width);
    row.set(plane.values.subarray(sourceY * width, (sourceY + 1) * width));
    row.fill(row[start], 0, start).fill(row[end - 1], end);
  }
  return { width, height, values };
}

/** Segments only the part of the image inside `frame`, such as a sheet of paper on a table. */
export function segmentInsideFrame(planes: ColorPlanes, frame: Region): Region | null {
  const interior = fillRows(erodeRegion(fillRows(frame), FRAME_MARGIN, planes.luma.width));
  if (interior.every(runs => runs.length === 0)) return null;

  const subject = segmentByColor({
    luma: extendPlane(planes.luma, interior),
    redGreen: extendPlane(planes.redGreen, interior),
    blueYellow: extendPlane(planes.blueYellow, interior),
  });
  return subject && intersectRegions(subject, interior);
}
