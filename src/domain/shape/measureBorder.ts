import { getDistance } from '@domain/geometry/distance';
import { interpolatePoint } from '@domain/geometry/segment';
import type { Point } from '@domain/geometry/types';

/** Distance from the line at which its sides are sampled: just beyond the line's own pixels. */
const SIDE_OFFSET = 3;
/** Distance between samples along the line. A shorter border can be missed. */
const SAMPLE_SPACING = 4;

/** Returns the length of the part of `line` whose left and right sides pass `isBorder`. */
export function measureBorder(
  line: Point[],
  isBorder: (left: Point, right: Point) => boolean
): number {
  let borderLength = 0;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const length = getDistance(from, to);
    const offsetX = (SIDE_OFFSET * (to.y - from.y)) / length;
    const offsetY = (SIDE_OFFSET * (from.x - to.x)) / length;
    const sampleCount = Math.ceil(length / SAMPLE_SPACING);
    for (let sample = 0; sample < sampleCount; sample++) {
      const { x, y } = interpolatePoint(from, to, (sample + 0.5) / sampleCount);
      if (isBorder({ x: x + offsetX, y: y + offsetY }, { x: x - offsetX, y: y - offsetY })) {
        borderLength += length / sampleCount;
      }
    }
  }
  return borderLength;
}
