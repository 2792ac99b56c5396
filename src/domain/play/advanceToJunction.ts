import { isSameCell } from '@domain/maze/isSameCell';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';

import { getDirection, isOpen, listOpenDirections, type MoveDirection } from './directions';
import { applyStep, getPathEnd } from './path';

/**
 * Moves the end of `path` in `direction` and on through the corridor's bends, to the next junction,
 * dead end or marker. Returns `path` itself when a wall blocks `direction`.
 */
export function advanceToJunction(
  maze: MazeResult,
  path: CellCoordinate[],
  direction: MoveDirection
): CellCoordinate[] {
  if (!isOpen(maze, getPathEnd(path), direction)) return path;

  const nextPath = path.slice();
  let exits = [direction];
  while (exits.length === 1) {
    const previous = getPathEnd(nextPath);
    applyStep(nextPath, exits[0]);
    const end = getPathEnd(nextPath);
    if (isSameCell(end, maze.goal) || isSameCell(end, maze.start)) break;

    const entrance = getDirection(end, previous);
    exits = listOpenDirections(maze, end).filter(exit => exit !== entrance);
  }
  return nextPath;
}
