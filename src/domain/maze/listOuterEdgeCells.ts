import { DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';
import { traceOuterEdge } from './traceOuterEdge';

export type OuterEdgeCell = {
  cell: number;
  /** The distance from the root. */
  depth: number;
  /** The depth of the lowest common ancestor of this cell and the previous one in the list. */
  ancestorDepth: number;
};

/**
 * Lists the cells on the outer edge in the preorder of the maze's tree, rooted at `root`.
 *
 * In preorder, the lowest common ancestor of any two entries has the minimum `ancestorDepth` of the
 * entries after the first, up to the second. That gives their distance without another search.
 */
export function listOuterEdgeCells(
  grid: PaddedGrid,
  walls: Uint8Array,
  root: number
): OuterEdgeCell[] {
  const { cells, offsets } = grid;
  const { directionCount, wallBits } = DIRECTIONS;
  const outerSides = traceOuterEdge(grid);
  const edgeCells: OuterEdgeCell[] = [];
  const depths = new Int32Array(walls.length).fill(-1);
  const stack = new Int32Array(cells.length);
  let stackSize = 0;
  stack[stackSize++] = root;
  depths[root] = 0;

  let ancestorDepth = 0;
  while (stackSize > 0) {
    const cell = stack[--stackSize];
    const depth = depths[cell];
    if (depth <= ancestorDepth) ancestorDepth = depth - 1;
    if (outerSides[cell]) {
      edgeCells.push({ cell, depth, ancestorDepth });
      ancestorDepth = depth;
    }
    const cellWalls = walls[cell];
    for (let direction = 0; direction < directionCount; direction++) {
      if (cellWalls & wallBits[direction]) continue;
      const nextCell = cell + offsets[direction];
      if (depths[nextCell] !== -1) continue;
      depths[nextCell] = depth + 1;
      stack[stackSize++] = nextCell;
    }
  }
  return edgeCells;
}
