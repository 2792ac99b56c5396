import { ALL_WALLS, DIRECTIONS } from './directions';
import type { PaddedGrid } from './paddedGrid';

/** Returns the wall bits per cell of a maze without inner walls. Outside cells have all four. */
export function buildBoundaryWalls({ stride, isInside, cells }: PaddedGrid): Uint8Array {
  const [northWall, eastWall, southWall, westWall] = DIRECTIONS.wallBits;
  const walls = new Uint8Array(isInside.length).fill(ALL_WALLS);
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    walls[cell] =
      (isInside[cell - stride] ? 0 : northWall) |
      (isInside[cell + 1] ? 0 : eastWall) |
      (isInside[cell + stride] ? 0 : southWall) |
      (isInside[cell - 1] ? 0 : westWall);
  }
  return walls;
}
