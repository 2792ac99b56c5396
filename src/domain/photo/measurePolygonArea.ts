import type { Point } from '@domain/geometry/types';

/** Returns the area of a simple polygon, by the shoelace formula. */
export function measurePolygonArea(vertices: Point[]): number {
  const doubledArea = vertices.reduce((sum, { x, y }, index) => {
    const next = vertices[(index + 1) % vertices.length];
    return sum + x * next.y - next.x * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}
