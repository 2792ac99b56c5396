import { MAX_CELL_SIZE, MIN_CELL_SIZE } from '@config/limits';

import type { ShapeFill } from './fillStrokes';
import { findLargestCellSize } from './findLargestCellSize';
import { limitCellSize } from './limitCellSize';
import type { Area } from './types';

export type CellSizeRange = { min: number; max: number };

/** Returns the range of integer cell sizes that give 200 to 40,000 cells, or null without any. */
export function findCellSizeRange(fill: ShapeFill, area: Area): CellSizeRange | null {
  const max = findLargestCellSize(fill, area, MAX_CELL_SIZE);
  return max === null ? null : { min: limitCellSize(fill, area, MIN_CELL_SIZE), max };
}
