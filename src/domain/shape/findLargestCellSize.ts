import { MAX_CELL_SIZE, MIN_CELL_COUNT, MIN_CELL_SIZE } from '@config/limits';
import { getRegionArea } from '@domain/geometry/region';

import type { ShapeFill } from './fillStrokes';
import { countCells } from './findCellComponents';
import type { Area } from './types';

/** How far sampling can raise the cell count above the shape's area divided by a cell's area. */
const MAX_SAMPLING_RATIO = 2;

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
  const firstSize = Math.min(maxCellSize, getCellSizeBound(fill, area));
  for (let cellSize = firstSize; cellSize >= MIN_CELL_SIZE; cellSize--) {
    if (countCells(fill, area, cellSize) >= MIN_CELL_COUNT) return cellSize;
  }
  return null;
}

/** Corridors add cells outside the shape, so the shape's area gives a bound only without them. */
function getCellSizeBound(fill: ShapeFill, area: Area): number {
  if (area.shouldConnectComponents) return MAX_CELL_SIZE;
  return Math.floor(Math.sqrt((MAX_SAMPLING_RATIO * getRegionArea(fill.inside)) / MIN_CELL_COUNT));
}
