import { getDistance } from '@domain/geometry/distance';
import type { Point } from '@domain/geometry/types';

/** Points on each side that are averaged. Larger values also round real corners. */
const SMOOTHING_RADIUS = 2;

/** Subdivides the edges of `polygon` into steps of about one pixel. */
function subdivideEdges(polygon: Point[]): Point[] {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const stepCount = Math.round(getDistance(start, end));
    return Array.from({ length: stepCount }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
  });
}

/** Rounds off the pixel steps of `contour`, a polygon in pixels, with a moving average. */
export function smoothContour(contour: Point[]): Point[] {
  const points = subdivideEdges(contour);
  const windowSize = 2 * SMOOTHING_RADIUS + 1;
  return points.map((_, first) => {
    const mean = { x: 0, y: 0 };
    for (let index = first; index < first + windowSize; index++) {
      mean.x += points[index % points.length].x / windowSize;
      mean.y += points[index % points.length].y / windowSize;
    }
    return mean;
  });
}
