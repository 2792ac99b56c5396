import type { Point } from '@domain/geometry/types';
import type { CellCoordinate } from '@domain/maze/types';

import { getOffsetFromCell } from './path';

/**
 * Cuts `path` after its cell nearest to `point`, when that cell contains the point or has its
 * centre within `radius`. Both are in cell units. Returns `path` itself when nothing is cut.
 */
export function truncatePath(path: CellCoordinate[], point: Point, radius = 0): CellCoordinate[] {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  path.forEach((cell, index) => {
    const { x, y } = getOffsetFromCell(cell, point);
    const distance = Math.hypot(x, y);
    if (distance > nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });

  const { col, row } = path[nearestIndex];
  const containsPoint = col === Math.floor(point.x) && row === Math.floor(point.y);
  const isHit = containsPoint || nearestDistance <= radius;
  return isHit && nearestIndex < path.length - 1 ? path.slice(0, nearestIndex + 1) : path;
}
