import { buildBoundaryWalls } from './buildBoundaryWalls';
import { buildDualGraph } from './buildDualGraph';
import type { RandomInt } from './createRandomInt';
import { DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

/**
 * Builds a uniform spanning tree by Wilson's algorithm and returns the wall bits per cell.
 *
 * The loop-erased random walks run on the planar dual and add walls. A walk from cell to cell needs
 * about n² steps to cross a corridor of length n, which takes seconds on a thin shape. A walk from
 * corner to corner ends at the outline, which in a thin shape is never far. The result has the same
 * distribution: the edges that a spanning tree of the dual does not cross are a spanning tree of
 * the cells, and that correspondence is one-to-one.
 */
export function buildWilsonWalls(grid: PaddedGrid, randomInt: RandomInt): Uint8Array {
  const { cells, offsets } = grid;
  const { directionCount, clockwise, wallBits, oppositeWallBits } = DIRECTIONS;
  const { vertexByCorner, outerVertices, edgesByHole, leftCellOffsets, rightCellOffsets } =
    buildDualGraph(grid);
  const walls = buildBoundaryWalls(grid);
  const lastEdgeByVertex = new Int32Array(walls.length);
  const isInTree = new Uint8Array(walls.length);
  for (const vertex of outerVertices) isInTree[vertex] = 1;

  for (let index = 0; index < cells.length; index++) {
    const firstVertex = vertexByCorner[cells[index]];

    // Walk until the tree is hit. Keeping only the last edge out of each vertex erases the loops.
    let vertex = firstVertex;
    while (!isInTree[vertex]) {
      const holeEdges = edgesByHole.get(vertex);
      const edge = holeEdges
        ? holeEdges[randomInt(holeEdges.length)]
        : (vertex << 2) | randomInt(directionCount);
      lastEdgeByVertex[vertex] = edge;
      vertex = vertexByCorner[(edge >> 2) + offsets[edge & 3]];
    }

    // Add the loop-erased walk to the tree, with a wall along each of its edges.
    vertex = firstVertex;
    while (!isInTree[vertex]) {
      isInTree[vertex] = 1;
      const corner = lastEdgeByVertex[vertex] >> 2;
      const direction = lastEdgeByVertex[vertex] & 3;
      const leftToRight = clockwise[direction];
      walls[corner + leftCellOffsets[direction]] |= wallBits[leftToRight];
      walls[corner + rightCellOffsets[direction]] |= oppositeWallBits[leftToRight];
      vertex = vertexByCorner[corner + offsets[direction]];
    }
  }
  return walls;
}
