import type { OuterEdgeCell } from './listOuterEdgeCells';
import { listOuterEdgeCells } from './listOuterEdgeCells';
import type { PaddedGrid } from './paddedGrid';
import { getCellCoordinate } from './paddedGrid';

/**
 * The search ends once it has found this many pairs. A higher count puts the markers farther apart,
 * and any change moves the markers of saved mazes.
 */
const SUFFICIENT_PAIR_COUNT = 500;

/** Path lengths in steps, both limits included. */
type DistanceRange = { min: number; max: number };

type CellPair = [number, number];

/**
 * Returns two cells on the outer edge whose path length is in `range`, or null when no such pair
 * exists. Of the pairs that it finds, it takes the one farthest apart in a straight line, so that
 * the solution crosses the shape.
 */
export function findOuterEdgePair(
  grid: PaddedGrid,
  walls: Uint8Array,
  root: number,
  range: DistanceRange
): CellPair | null {
  let bestPair: CellPair | null = null;
  let maxSquaredSeparation = 0;
  for (const pair of listPairsInRange(listOuterEdgeCells(grid, walls, root), range)) {
    const first = getCellCoordinate(grid, pair[0]);
    const second = getCellCoordinate(grid, pair[1]);
    const squaredSeparation = (second.col - first.col) ** 2 + (second.row - first.row) ** 2;
    if (squaredSeparation > maxSquaredSeparation) {
      maxSquaredSeparation = squaredSeparation;
      bestPair = pair;
    }
  }
  return bestPair;
}

function listPairsInRange(edgeCells: OuterEdgeCell[], { min, max }: DistanceRange): CellPair[] {
  const pairs: CellPair[] = [];
  const distances = new Int32Array(edgeCells.length);
  let firstIndex = 0;
  while (firstIndex < edgeCells.length && pairs.length < SUFFICIENT_PAIR_COUNT) {
    const first = edgeCells[firstIndex];
    let ancestorDepth = first.depth;
    // The fewest steps by which a path from `first` misses the range; not positive after a match.
    let minError = Infinity;
    for (let index = firstIndex + 1; index < edgeCells.length; index++) {
      const second = edgeCells[index];
      if (second.ancestorDepth < ancestorDepth) ancestorDepth = second.ancestorDepth;
      const distance = first.depth + second.depth - 2 * ancestorDepth;
      distances[index] = distance;

      const error = distance < min ? min - distance : distance - max;
      if (error <= 0) pairs.push([first.cell, second.cell]);
      if (error < minError) minError = error;
    }

    // By the triangle inequality, a cell nearer to `first` than `minError` has no match either.
    // Skipping those cells keeps a long outline without matches from taking quadratic time.
    firstIndex++;
    while (firstIndex < edgeCells.length && distances[firstIndex] < minError) firstIndex++;
  }
  return pairs;
}
