import { getSquaredDistance } from './distance';
import type { Point } from './types';

/** Returns the point at `fraction` of the way from `from` to `to`. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the point of the segment from `from` to `to` that is nearest to `point`. */
export function projectOntoSegment(point: Point, from: Point, to: Point): Point {
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  if (dotProduct <= 0) return from;
  const squaredLength = getSquaredDistance(from, to);
  return dotProduct >= squaredLength ? to : interpolatePoint(from, to, dotProduct / squaredLength);
}

/** Whether `point` is within `margin` of the segment's bounding box: cheaper than a projection. */
export function isNearSegmentBounds(point: Point, from: Point, to: Point, margin: number): boolean {
  const { x, y } = point;
  return (
    (from.x >= x - margin || to.x >= x - margin) &&
    (from.x <= x + margin || to.x <= x + margin) &&
    (from.y >= y - margin || to.y >= y - margin) &&
    (from.y <= y + margin || to.y <= y + margin)
  );
}
