import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from './types';

/** A direction is an index, clockwise from north, into these tables and `PaddedGrid.offsets`. */
export const NORTH = 0;
export const EAST = 1;
export const SOUTH = 2;
export const WEST = 3;
export const DIRECTION_COUNT = 4;

export const CLOCKWISE = [EAST, SOUTH, WEST, NORTH] as const;
export const COUNTERCLOCKWISE = [WEST, NORTH, EAST, SOUTH] as const;

/** The wall on a cell's side in each direction. */
export const WALL_BITS = [WALL_NORTH, WALL_EAST, WALL_SOUTH, WALL_WEST] as const;
/** The same wall as the adjacent cell in that direction stores it. */
export const OPPOSITE_WALL_BITS = [WALL_SOUTH, WALL_WEST, WALL_NORTH, WALL_EAST] as const;
export const ALL_WALLS = WALL_NORTH | WALL_EAST | WALL_SOUTH | WALL_WEST;
