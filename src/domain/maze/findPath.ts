import type { PaddedGrid } from './paddedGrid';
import { getPathToRoot, searchBreadthFirst } from './searchBreadthFirst';

/** Returns the only path from `start` to `goal` in a perfect maze, both included. */
export function findPath(
  grid: PaddedGrid,
  walls: Uint8Array,
  start: number,
  goal: number
): number[] {
  return getPathToRoot(searchBreadthFirst(grid, walls, goal), start);
}
