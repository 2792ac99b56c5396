import simplify from 'simplify-js';

import type { Point } from './types';

/** Segments per Douglas-Peucker call. Bounds its recursion depth and its quadratic worst case. */
const CHUNK_SIZE = 256;

/** Removes points that are within `tolerance` of the result. The first and last points stay. */
export function simplifyPolyline(points: Point[], tolerance: number): Point[] {
  const simplified = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += CHUNK_SIZE) {
    const chunk = points.slice(start, start + CHUNK_SIZE + 1);
    simplified.push(...simplify(chunk, tolerance, true).slice(1));
  }
  return simplified;
}
