import { ALL_WALLS } from './directions';
import type { PaddedGrid } from './paddedGrid';
import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from './types';

/** Returns the wall bits per cell of a maze without inner walls. Outside cells have all four. */
export function buildBoundaryWalls({ stride, isInside, cells }: PaddedGrid): Uint8Array {
  const walls = new Uint8Array(isInside.length).fill(ALL_WALLS);
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    walls[cell] =
      (isInside[cell - stride] ? 0 : WALL_NORTH) |
      (isInside[cell + 1] ? 0 : WALL_EAST) |
      (isInside[cell + stride] ? 0 : WALL_SOUTH) |
      (isInside[cell - 1] ? 0 : WALL_WEST);
  }
  return walls;
}
