import { MIN_CELL_COUNT, MIN_CELL_SIZE } from '@config/limits';
import { getRegionArea } from '@domain/geometry/region';

import type { ShapeFill } from './fillStrokes';
import { countCells } from './findCellComponents';
import type { Area } from './types';

/**
 * How far the cell count can exceed the shape's area divided by a cell's area, through sampling
 * and corridors. Sizes that would need more are not tried.
 */
const MAX_CELL_COUNT_RATIO = 2;

/**
 * Returns the largest size up to `maxCellSize` that gives at least `MIN_CELL_COUNT` cells, or null.
 * The count is not monotonic in the size, since a narrow part connects at some sizes only, so a
 * binary search could miss it.
 */
export function findLargestCellSize(
  fill: ShapeFill,
  area: Area,
  maxCellSize: number
): number | null {
  const maxCellArea = (MAX_CELL_COUNT_RATIO * getRegionArea(fill.inside)) / MIN_CELL_COUNT;
  const firstSize = Math.min(maxCellSize, Math.floor(Math.sqrt(maxCellArea)));
  for (let cellSize = firstSize; cellSize >= MIN_CELL_SIZE; cellSize--) {
    if (countCells(fill, area, cellSize) >= MIN_CELL_COUNT) return cellSize;
  }
  return null;
}
