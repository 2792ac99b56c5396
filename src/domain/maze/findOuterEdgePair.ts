import { listOuterEdgeCells } from './listOuterEdgeCells';
import type { PaddedGrid } from './paddedGrid';
import { getCellCoordinate } from './paddedGrid';

/** The search ends once it has compared this many pairs. More puts the markers farther apart. */
const SUFFICIENT_PAIR_COUNT = 500;

/** Path lengths in steps, both limits included. */
export type DistanceRange = { min: number; max: number };

/**
 * Returns two cells on the outer edge whose path length is in `range`, or null when no such pair
 * exists. Of the pairs that it compares, it takes the one farthest apart in a straight line, so
 * that the solution crosses the shape.
 */
export function findOuterEdgePair(
  grid: PaddedGrid,
  walls: Uint8Array,
  root: number,
  { min, max }: DistanceRange
): [number, number] | null {
  const edgeCells = listOuterEdgeCells(grid, walls, root);
  let bestPair: [number, number] | null = null;
  let bestSeparation = 0;
  let pairCount = 0;

  for (let index = 0; index < edgeCells.length && pairCount < SUFFICIENT_PAIR_COUNT; index++) {
    const first = edgeCells[index];
    const firstCoordinate = getCellCoordinate(grid, first.cell);
    let ancestorDepth = first.depth;
    for (let secondIndex = index + 1; secondIndex < edgeCells.length; secondIndex++) {
      const second = edgeCells[secondIndex];
      if (second.ancestorDepth < ancestorDepth) ancestorDepth = second.ancestorDepth;
      const distance = first.depth + second.depth - 2 * ancestorDepth;
      if (distance < min || distance > max) continue;

      pairCount++;
      const { col, row } = getCellCoordinate(grid, second.cell);
      const deltaCol = col - firstCoordinate.col;
      const deltaRow = row - firstCoordinate.row;
      const separation = deltaCol * deltaCol + deltaRow * deltaRow;
      if (separation > bestSeparation) {
        bestSeparation = separation;
        bestPair = [first.cell, second.cell];
      }
    }
  }
  return bestPair;
}
