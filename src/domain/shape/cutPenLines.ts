import type { Bitmap } from '@domain/geometry/bitmap';
import { createBitmap, isPixelSet } from '@domain/geometry/bitmap';
import { getDistance } from '@domain/geometry/distance';
import { drawWideLine } from '@domain/geometry/drawWideLine';
import { interpolatePoint } from '@domain/geometry/segment';
import type { Point } from '@domain/geometry/types';

import { isClosedLine } from './lineEnds';
import type { Stroke } from './types';

/** Distance between the points of a line that are tested for erasure: the precision of a cut. */
const SAMPLE_SPACING = 2;

/** Returns the pen strokes as polylines, in order, without the parts that later strokes erase. */
export function cutPenLines(strokes: Stroke[]): Point[][] {
  const firstPenIndex = strokes.findIndex(isPenStroke);
  if (firstPenIndex < 0) return [];

  // In reverse order, `erased` holds exactly the eraser strokes that follow the current stroke.
  let erased: Bitmap | null = null;
  const linesByStroke: Point[][][] = [];
  for (const stroke of strokes.slice(firstPenIndex).reverse()) {
    if (stroke.erase) {
      erased ??= createBitmap();
      drawWideLine(erased, stroke.points, stroke.width, true);
    } else if (isPenStroke(stroke)) {
      linesByStroke.push(erased ? cutLine(stroke.points, erased) : [stroke.points]);
    }
  }
  return linesByStroke.reverse().flat();
}

function isPenStroke({ points, erase, isBrush }: Stroke): boolean {
  return !erase && !isBrush && points.length > 0;
}

function cutLine(line: Point[], erased: Bitmap): Point[][] {
  const parts = listRemainingParts(line, erased);
  const first = parts[0];
  const last = parts[parts.length - 1];
  const hasBothEnds =
    parts.length > 1 && first[0] === line[0] && last[last.length - 1] === line[line.length - 1];
  // The point where a closed line began is not an end after a cut elsewhere.
  return hasBothEnds && isClosedLine(line) ? [[...last, ...first], ...parts.slice(1, -1)] : parts;
}

function listRemainingParts(line: Point[], erased: Bitmap): Point[][] {
  let isErased = isPixelSet(erased, line[0].x, line[0].y);
  const parts: Point[][] = isErased ? [] : [[line[0]]];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const sampleCount = Math.ceil(getDistance(from, to) / SAMPLE_SPACING);
    const stepX = (to.x - from.x) / sampleCount;
    const stepY = (to.y - from.y) / sampleCount;
    for (let sample = 1; sample <= sampleCount; sample++) {
      if (isPixelSet(erased, from.x + stepX * sample, from.y + stepY * sample) === isErased)
        continue;
      isErased = !isErased;
      const cutPoint = interpolatePoint(from, to, (sample - 0.5) / sampleCount);
      if (isErased) parts[parts.length - 1].push(cutPoint);
      else parts.push([cutPoint]);
    }
    if (!isErased) parts[parts.length - 1].push(to);
  }
  return parts;
}
