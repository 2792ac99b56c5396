import type { Point } from './types';

/** Scales `polygons` about the origin, then moves them by `offset`. */
export function transformPolygons(polygons: Point[][], scale: number, offset: Point): Point[][] {
  return polygons.map(polygon =>
    polygon.map(({ x, y }) => ({ x: x * scale + offset.x, y: y * scale + offset.y }))
  );
}
