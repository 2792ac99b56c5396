import type { Point } from './types';

/** The shoelace formula: positive for a polygon that runs clockwise on screen. */
export function measureSignedArea(polygon: Point[]): number {
  const doubledArea = polygon.reduce((sum, { x, y }, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + x * next.y - next.x * y;
  }, 0);
  return doubledArea / 2;
}
