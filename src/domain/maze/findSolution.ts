import type { CellMask } from '@domain/shape/types';

import { findPath } from './findPath';
import { findPathForDifficulty } from './findPathForDifficulty';
import { isInsideCell } from './isInsideCell';
import { isSameCell } from './isSameCell';
import type { PaddedGrid } from './paddedGrid';
import { getCellCoordinate, getCellIndex } from './paddedGrid';
import type { CellCoordinate, MazeSettings } from './types';

/**
 * Returns the cells from the start to the goal. The stored markers apply when they are two distinct
 * inside cells. Otherwise `difficulty` places both, with the start nearer to the top left.
 */
export function findSolution(
  cellMask: CellMask,
  grid: PaddedGrid,
  walls: Uint8Array,
  { start, goal, difficulty }: MazeSettings
): CellCoordinate[] {
  if (
    start &&
    goal &&
    isInsideCell(cellMask, start) &&
    isInsideCell(cellMask, goal) &&
    !isSameCell(start, goal)
  ) {
    const path = findPath(grid, walls, getCellIndex(grid, start), getCellIndex(grid, goal));
    return path.map(cell => getCellCoordinate(grid, cell));
  }

  const path = findPathForDifficulty(grid, walls, difficulty);
  return orientFromTopLeft(path.map(cell => getCellCoordinate(grid, cell)));
}

function orientFromTopLeft(path: CellCoordinate[]): CellCoordinate[] {
  const first = path[0];
  const last = path[path.length - 1];
  return first.col + first.row <= last.col + last.row ? path : path.reverse();
}
