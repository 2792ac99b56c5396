import { DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

export type SearchTree = {
  /** For each cell, the next cell on the way to the root. The root has 0. */
  parents: Int32Array;
  /** A cell at the maximum distance from the root. */
  farthestCell: number;
};

/**
 * Searches a perfect maze from `root`. The maze has no cycles, so the search needs no visited set:
 * every open side but the parent's leads to a new cell.
 */
export function searchBreadthFirst(grid: PaddedGrid, walls: Uint8Array, root: number): SearchTree {
  const { stride, cells } = grid;
  const [northWall, eastWall, southWall, westWall] = DIRECTIONS.wallBits;
  const parents = new Int32Array(walls.length);
  const queue = new Int32Array(cells.length);
  let queueLength = 0;
  queue[queueLength++] = root;

  for (let index = 0; index < queueLength; index++) {
    const cell = queue[index];
    const parent = parents[cell];
    const cellWalls = walls[cell];
    if (!(cellWalls & northWall) && cell - stride !== parent) {
      parents[cell - stride] = cell;
      queue[queueLength++] = cell - stride;
    }
    if (!(cellWalls & eastWall) && cell + 1 !== parent) {
      parents[cell + 1] = cell;
      queue[queueLength++] = cell + 1;
    }
    if (!(cellWalls & southWall) && cell + stride !== parent) {
      parents[cell + stride] = cell;
      queue[queueLength++] = cell + stride;
    }
    if (!(cellWalls & westWall) && cell - 1 !== parent) {
      parents[cell - 1] = cell;
      queue[queueLength++] = cell - 1;
    }
  }

  if (queueLength !== cells.length) {
    throw new RangeError(
      `cellMask must be connected, but only ${queueLength} of ${cells.length} cells are reachable`
    );
  }
  return { parents, farthestCell: queue[queueLength - 1] };
}

/** Returns the cells from `cell` to the root of `tree`, both included. */
export function getPathToRoot({ parents }: SearchTree, cell: number): number[] {
  const path: number[] = [];
  for (let current = cell; current !== 0; current = parents[current]) path.push(current);
  return path;
}
