import { DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

/**
 * The planar dual of the graph of inside cells.
 *
 * A corner has the index of the cell to its south-east. A corner between four inside cells is a
 * vertex of its own. All corners of one boundary contour are a single vertex, identified by the
 * first of them. An edge is a side shared by two inside cells, that is, a possible inner wall. It
 * is directed and encoded as `(corner << 2) | direction`.
 */
export type DualGraph = {
  vertexByCorner: Int32Array;
  /** The vertex of the outer contour. A disconnected mask has several. */
  outerVertices: number[];
  /** The edges that leave each hole's vertex. */
  edgesByHole: Map<number, number[]>;
  /** The offsets from a corner to the cells left and right of its edge in each direction. */
  leftCellOffsets: readonly number[];
  rightCellOffsets: readonly number[];
};

export function buildDualGraph(grid: PaddedGrid): DualGraph {
  const { stride, isInside, cells } = grid;
  const graph: DualGraph = {
    // 0 marks a corner without a vertex: index 0 is in the padding and touches no inside cell.
    vertexByCorner: new Int32Array(isInside.length),
    outerVertices: [],
    edgesByHole: new Map(),
    leftCellOffsets: [-stride - 1, -stride, 0, -1],
    rightCellOffsets: [-stride, 0, -1, -stride - 1],
  };
  const { vertexByCorner } = graph;

  // Every vertex includes the north-west corner of some inside cell.
  for (let index = 0; index < cells.length; index++) {
    const corner = cells[index];
    if (vertexByCorner[corner]) continue;
    vertexByCorner[corner] = corner;

    const isNorthInside = isInside[corner - stride];
    if (isNorthInside && isInside[corner - stride - 1] && isInside[corner - 1]) continue;

    // Row-major order reaches an outer contour at its top side and a hole from the right.
    const edges = mergeContour(grid, graph, corner);
    if (isNorthInside) graph.edgesByHole.set(corner, edges);
    else graph.outerVertices.push(corner);
  }
  return graph;
}

/**
 * Assigns `vertex` to every corner that boundary sides connect to it, and returns the edges that
 * leave those corners. Holes that touch each other or the outside diagonally share a corner and so
 * merge, as they must: no passage separates them, so they are one face of the cell graph.
 */
function mergeContour(grid: PaddedGrid, graph: DualGraph, vertex: number): number[] {
  const { isInside, offsets } = grid;
  const { vertexByCorner, leftCellOffsets, rightCellOffsets } = graph;
  const { directionCount } = DIRECTIONS;
  const edges: number[] = [];
  const corners = [vertex];
  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index];
    for (let direction = 0; direction < directionCount; direction++) {
      const insideCount =
        isInside[corner + leftCellOffsets[direction]] +
        isInside[corner + rightCellOffsets[direction]];
      if (insideCount === 2) {
        edges.push((corner << 2) | direction);
      } else if (insideCount === 1) {
        const nextCorner = corner + offsets[direction];
        if (vertexByCorner[nextCorner]) continue;
        vertexByCorner[nextCorner] = vertex;
        corners.push(nextCorner);
      }
    }
  }
  return edges;
}
