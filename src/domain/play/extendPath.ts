import type { Point } from '@domain/geometry/types';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';

import { isOpen, type MoveDirection } from './directions';
import { applyStep, getOffsetFromEnd, getPathEnd, hasReachedGoal } from './path';

/** An adjacent cell is closer to the pointer once the pointer is past the edge that they share. */
const HALF_CELL = 0.5;

/** Returns the open direction that brings the path's end closest to `pointer`, if any is closer. */
function findStep(maze: MazeResult, path: CellCoordinate[], pointer: Point): MoveDirection | null {
  if (hasReachedGoal(maze, path)) return null;

  const end = getPathEnd(path);
  const { x, y } = getOffsetFromEnd(path, pointer);
  const horizontal = x > 0 ? 'right' : 'left';
  const vertical = y > 0 ? 'down' : 'up';
  const canStepHorizontally = Math.abs(x) > HALF_CELL && isOpen(maze, end, horizontal);
  const canStepVertically = Math.abs(y) > HALF_CELL && isOpen(maze, end, vertical);

  if (canStepHorizontally && canStepVertically) {
    return Math.abs(x) >= Math.abs(y) ? horizontal : vertical;
  }
  if (canStepHorizontally) return horizontal;
  return canStepVertically ? vertical : null;
}

/**
 * Steps the end of `path` towards `pointer`, in cell units, until no open adjacent cell is closer
 * or the goal is reached. No step leads away from the pointer, so the line slides along walls and
 * around corners but never finds a way around a wall. Returns `path` itself when nothing moves.
 */
export function extendPath(
  maze: MazeResult,
  path: CellCoordinate[],
  pointer: Point
): CellCoordinate[] {
  let direction = findStep(maze, path, pointer);
  if (direction === null) return path;

  const nextPath = path.slice();
  while (direction !== null) {
    applyStep(nextPath, direction);
    direction = findStep(maze, nextPath, pointer);
  }
  return nextPath;
}
