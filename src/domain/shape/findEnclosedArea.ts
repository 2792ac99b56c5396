import { CANVAS_SIZE } from '@config/limits';
import type { Bitmap } from '@domain/geometry/bitmap';
import { convertBitmapToRegion } from '@domain/geometry/bitmap';
import type { Components } from '@domain/geometry/components';
import { labelComponents, selectComponents } from '@domain/geometry/components';
import type { Region } from '@domain/geometry/region';
import { intersectRegions } from '@domain/geometry/region';

/**
 * Returns the pixels that the hairlines in `lineBitmap` enclose.
 *
 * The lines divide the canvas into faces. All faces that one connected group of lines encloses are
 * inside when the face around that group is outside, and the reverse. A line pixel is inside unless
 * it touches an outside face, so a line across the interior splits nothing and a line that encloses
 * nothing adds nothing.
 */
export function findEnclosedArea(lineBitmap: Bitmap): Region {
  // An empty row above and below and a column on each side connect the outermost face.
  const lineRegion = [[], ...convertBitmapToRegion(lineBitmap), []];
  const faces = labelComponents(
    lineRegion.map(runs => [-1].concat(runs, CANVAS_SIZE + 1)),
    4
  );
  const isFaceInside = classifyFaces(faces, labelComponents(lineRegion, 8));
  return subtractWithMargin(selectComponents(faces, label => !isFaceInside[label]));
}

/**
 * Face runs and line runs alternate in each row, and the run to the left of a component's first
 * run belongs to the component that surrounds it.
 */
function classifyFaces(faces: Components, lineGroups: Components): boolean[] {
  const isFaceInside = [false];
  const isGroupOnInsideFace: boolean[] = [];
  let faceRunIndex = 0;
  let lineRunIndex = 0;
  for (const runs of lineGroups.region) {
    let leftFace = faces.labels[faceRunIndex++];
    for (let index = 0; index < runs.length; index += 2) {
      const group = lineGroups.labels[lineRunIndex++];
      const rightFace = faces.labels[faceRunIndex++];
      isGroupOnInsideFace[group] ??= isFaceInside[leftFace];
      isFaceInside[rightFace] ??= !isGroupOnInsideFace[group];
      leftFace = rightFace;
    }
  }
  return isFaceInside;
}

/** Returns the canvas pixels that neither are in the padded region `outside` nor touch it. */
function subtractWithMargin(outside: Region): Region {
  const narrowed = outside.map(runs => {
    const gaps: number[] = [];
    for (let index = 1; index < runs.length - 1; index += 2) {
      if (runs[index] + 1 < runs[index + 1] - 1) gaps.push(runs[index] + 1, runs[index + 1] - 1);
    }
    return gaps;
  });
  const upperAndMiddle = intersectRegions(narrowed.slice(0, -2), narrowed.slice(1, -1));
  return intersectRegions(upperAndMiddle, narrowed.slice(2));
}
