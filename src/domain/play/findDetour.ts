import { isSameCell } from '@domain/maze/isSameCell';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';

/** Returns the cells of `path` from where it leaves the solution, or none when it is on it. */
export function findDetour({ solution }: MazeResult, path: CellCoordinate[]): CellCoordinate[] {
  // A path stops at the goal, so it differs from the solution before it can be longer.
  const wrongIndex = path.findIndex((cell, index) => !isSameCell(cell, solution[index]));
  return wrongIndex === -1 ? [] : path.slice(wrongIndex - 1);
}
