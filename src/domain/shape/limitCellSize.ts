import { MAX_CELL_COUNT } from '@config/limits';

import { getGridSize } from './cellGrid';
import type { ShapeFill } from './fillStrokes';
import { countCells } from './findCellComponents';
import type { Area } from './types';

/** Returns the smallest size from `cellSize` upward that gives at most `MAX_CELL_COUNT` cells. */
export function limitCellSize(fill: ShapeFill, area: Area, cellSize: number): number {
  const gridSize = getGridSize(cellSize);
  const isOverLimit =
    gridSize * gridSize > MAX_CELL_COUNT && countCells(fill, area, cellSize) > MAX_CELL_COUNT;
  return isOverLimit ? limitCellSize(fill, area, cellSize + 1) : cellSize;
}
