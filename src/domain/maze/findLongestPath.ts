import type { PaddedGrid } from './paddedGrid';
import { getPathToRoot, searchBreadthFirst } from './searchBreadthFirst';

/** Returns a diameter of a perfect maze. In a tree, the cell farthest from any cell ends one. */
export function findLongestPath(grid: PaddedGrid, walls: Uint8Array): number[] {
  const firstEnd = searchBreadthFirst(grid, walls, grid.cells[0]).farthestCell;
  const tree = searchBreadthFirst(grid, walls, firstEnd);
  return getPathToRoot(tree, tree.farthestCell);
}
