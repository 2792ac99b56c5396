import type { CellMask } from '@domain/shape/types';

export type CellCoordinate = { col: number; row: number };

export type Algorithm = 'dfs' | 'wilson';
export type Difficulty = 'easy' | 'medium' | 'hard';
export type Background = 'white' | 'color' | 'photo';

export type MazeSettings = {
  algorithm: Algorithm;
  cellSize: number;
  difficulty: Difficulty;
  wallColor: string;
  wallThickness: number;
  background: Background;
  backgroundColor: string;
  /** Both markers are null until the user drags one; `difficulty` then places them. */
  start: CellCoordinate | null;
  goal: CellCoordinate | null;
};

/** Bits of a `MazeResult.walls` byte. A set bit is a wall. */
export const WALL_NORTH = 1;
export const WALL_EAST = 2;
export const WALL_SOUTH = 4;
export const WALL_WEST = 8;

export type MazeResult = CellMask & {
  /** One byte per entry of `mask`. Only the bytes of inside cells are meaningful. */
  walls: Uint8Array;
  start: CellCoordinate;
  goal: CellCoordinate;
  /** The cells from `start` to `goal`, both included. */
  solution: CellCoordinate[];
};
