import { DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

/**
 * Follows the outline of a connected, non-empty grid clockwise and returns, for each cell, the wall
 * bits of its sides on that outline. A hole that touches the outside only at a corner is not part
 * of the outline, because an opening into it would lead nowhere.
 */
export function traceOuterEdge({ isInside, cells, offsets }: PaddedGrid): Uint8Array {
  const { north, clockwise, counterclockwise, wallBits } = DIRECTIONS;
  const outerSides = new Uint8Array(isInside.length);
  const firstCell = cells[0];
  let cell = firstCell;
  let side: number = north;
  do {
    outerSides[cell] |= wallBits[side];
    const nextCell = cell + offsets[clockwise[side]];
    const diagonalCell = nextCell + offsets[side];
    if (isInside[diagonalCell]) {
      cell = diagonalCell;
      side = counterclockwise[side];
    } else if (isInside[nextCell]) {
      cell = nextCell;
    } else {
      side = clockwise[side];
    }
  } while (cell !== firstCell || side !== north);
  return outerSides;
}
