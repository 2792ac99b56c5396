import type { RandomInt } from './createRandomInt';
import { ALL_WALLS, DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

/** Builds a spanning tree by randomized depth-first search and returns the wall bits per cell. */
export function buildDfsWalls(grid: PaddedGrid, randomInt: RandomInt): Uint8Array {
  const { stride, isInside, cells, offsets } = grid;
  const { north, east, south, west, directionCount, wallBits, oppositeWallBits } = DIRECTIONS;
  const walls = new Uint8Array(isInside.length).fill(ALL_WALLS);
  const isUnvisited = isInside.slice();
  const candidates = new Uint8Array(directionCount);
  const stack = new Int32Array(cells.length);
  let stackSize = 0;

  let cell = cells[randomInt(cells.length)];
  isUnvisited[cell] = 0;
  while (true) {
    let candidateCount = 0;
    if (isUnvisited[cell - stride]) candidates[candidateCount++] = north;
    if (isUnvisited[cell + 1]) candidates[candidateCount++] = east;
    if (isUnvisited[cell + stride]) candidates[candidateCount++] = south;
    if (isUnvisited[cell - 1]) candidates[candidateCount++] = west;

    if (candidateCount === 0) {
      if (stackSize === 0) return walls;
      cell = stack[--stackSize];
      continue;
    }

    let direction = candidates[0];
    if (candidateCount > 1) {
      direction = candidates[randomInt(candidateCount)];
      // Only a cell with another candidate left is worth backtracking to.
      stack[stackSize++] = cell;
    }
    walls[cell] ^= wallBits[direction];
    cell += offsets[direction];
    walls[cell] ^= oppositeWallBits[direction];
    isUnvisited[cell] = 0;
  }
}
