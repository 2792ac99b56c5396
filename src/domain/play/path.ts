import type { Point } from '@domain/geometry/types';
import { isSameCell } from '@domain/maze/isSameCell';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';

import { getAdjacentCell, getDirection, type MoveDirection } from './directions';

// A path is the player's line: adjacent cells from the start, never empty and with no cell twice.

export function getPathEnd(path: CellCoordinate[]): CellCoordinate {
  return path[path.length - 1];
}

/** Returns the vector from the centre of `cell` to `point`, in cell units. */
export function getOffsetFromCell(cell: CellCoordinate, point: Point): Point {
  return { x: point.x - cell.col - 0.5, y: point.y - cell.row - 0.5 };
}

/** Returns the direction that retracts `path`, or null when it has only its first cell. */
export function getBackDirection(path: CellCoordinate[]): MoveDirection | null {
  return path.length > 1 ? getDirection(getPathEnd(path), path[path.length - 2]) : null;
}

export function hasReachedGoal(maze: MazeResult, path: CellCoordinate[]): boolean {
  return isSameCell(getPathEnd(path), maze.goal);
}

/** Moves the end of `path` by one cell, in place. A step onto the previous cell retracts it. */
export function applyStep(path: CellCoordinate[], direction: MoveDirection): void {
  if (direction === getBackDirection(path)) path.pop();
  else path.push(getAdjacentCell(getPathEnd(path), direction));
}
