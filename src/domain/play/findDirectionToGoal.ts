import type { CellCoordinate, MazeResult } from '@domain/maze/types';

import { getDirection, type MoveDirection } from './directions';
import { findDetour } from './findDetour';
import { getBackDirection, getPathEnd, hasReachedGoal } from './path';

/** Returns the first step from the end of `path` towards the goal, or null on the goal. */
export function findDirectionToGoal(
  maze: MazeResult,
  path: CellCoordinate[]
): MoveDirection | null {
  if (hasReachedGoal(maze, path)) return null;
  if (findDetour(maze, path).length > 0) return getBackDirection(path);
  return getDirection(getPathEnd(path), maze.solution[path.length]);
}
