import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from './types';

/**
 * A direction is an index, clockwise from north, into these tables and `PaddedGrid.offsets`.
 *
 * Destructure this object before a per-cell loop. Metro compiles every read of an imported constant
 * to a getter call, which an interpreter cannot inline.
 */
export const DIRECTIONS = {
  north: 0,
  east: 1,
  south: 2,
  west: 3,
  directionCount: 4,
  clockwise: [1, 2, 3, 0],
  counterclockwise: [3, 0, 1, 2],
  /** The wall on a cell's side in each direction. */
  wallBits: [WALL_NORTH, WALL_EAST, WALL_SOUTH, WALL_WEST],
  /** The same wall as the adjacent cell in that direction stores it. */
  oppositeWallBits: [WALL_SOUTH, WALL_WEST, WALL_NORTH, WALL_EAST],
} as const;

export const ALL_WALLS = WALL_NORTH | WALL_EAST | WALL_SOUTH | WALL_WEST;
