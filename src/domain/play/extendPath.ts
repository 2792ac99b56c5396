import type { Point } from '@domain/geometry/types';
import { isSameCell } from '@domain/maze/isSameCell';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';

import { getAdjacentCell, isOpen, type MoveDirection } from './directions';
import { applyStep, getOffsetFromCell, getPathEnd } from './path';

/** An adjacent cell is closer to the pointer once the pointer is past the edge that they share. */
const HALF_CELL = 0.5;

type Route = { steps: MoveDirection[]; remainingDistance: number };

/** Returns the directions that reduce `offset`, with its longer axis first. */
function listCloserDirections({ x, y }: Point): MoveDirection[] {
  const directions: MoveDirection[] = [];
  if (Math.abs(x) > HALF_CELL) directions.push(x > 0 ? 'right' : 'left');
  if (Math.abs(y) > HALF_CELL) directions.push(y > 0 ? 'down' : 'up');
  return Math.abs(x) >= Math.abs(y) ? directions : directions.reverse();
}

/**
 * Returns the steps from `cell` that each come closer to `pointer`. At a junction both axes can
 * qualify. The branch that ends closer wins, so a finger that cuts a corner is not caught in the
 * side passage that it crossed.
 */
function findRoute(maze: MazeResult, cell: CellCoordinate, pointer: Point): Route {
  // No route continues past the goal, and none is better.
  if (isSameCell(cell, maze.goal)) return { steps: [], remainingDistance: -Infinity };

  const offset = getOffsetFromCell(cell, pointer);
  let best: Route = { steps: [], remainingDistance: Math.hypot(offset.x, offset.y) };
  for (const direction of listCloserDirections(offset)) {
    if (!isOpen(maze, cell, direction)) continue;
    const { steps, remainingDistance } = findRoute(maze, getAdjacentCell(cell, direction), pointer);
    if (remainingDistance < best.remainingDistance) {
      best = { steps: [direction, ...steps], remainingDistance };
    }
  }
  return best;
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
  const { steps } = findRoute(maze, getPathEnd(path), pointer);
  if (steps.length === 0) return path;

  const nextPath = path.slice();
  for (const direction of steps) applyStep(nextPath, direction);
  return nextPath;
}
