import type { CellMask } from '@domain/shape/types';

import { isInsideCell } from './isInsideCell';
import { createPaddedGrid, getCellIndex } from './paddedGrid';
import { traceOuterEdge } from './traceOuterEdge';
import type { CellCoordinate } from './types';
import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from './types';

/** Decides between the sides of a cell that has several on the outer edge. */
const SIDES_BY_PRIORITY = [WALL_NORTH, WALL_SOUTH, WALL_WEST, WALL_EAST];

/**
 * Returns the `WALL_*` bit of the side on which to draw an opening beside a marker at `cell`, or
 * null when `cell` is not on the outer edge of the connected `cellMask`. The edge of a hole does
 * not count. Each call reads the whole mask.
 */
export function findOuterSide(cellMask: CellMask, cell: CellCoordinate): number | null {
  if (!isInsideCell(cellMask, cell)) return null;

  const grid = createPaddedGrid(cellMask);
  const outerSides = traceOuterEdge(grid)[getCellIndex(grid, cell)];
  return SIDES_BY_PRIORITY.find(side => outerSides & side) ?? null;
}
