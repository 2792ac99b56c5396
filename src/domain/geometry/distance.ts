import type { Point } from './types';

export function getSquaredDistance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return dx * dx + dy * dy;
}

/** Avoids `Math.hypot`, whose rounding differs between JavaScript engines. */
export function getDistance(a: Point, b: Point): number {
  return Math.sqrt(getSquaredDistance(a, b));
}

export function getPolylineLength(points: Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}
