import {
  WALL_EAST,
  WALL_NORTH,
  WALL_SOUTH,
  WALL_WEST,
  type CellCoordinate,
  type MazeResult,
} from '@domain/maze/types';

export const MOVE_DIRECTIONS = ['up', 'right', 'down', 'left'] as const;

export type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

const STEPS = {
  up: { colStep: 0, rowStep: -1, wallBit: WALL_NORTH },
  right: { colStep: 1, rowStep: 0, wallBit: WALL_EAST },
  down: { colStep: 0, rowStep: 1, wallBit: WALL_SOUTH },
  left: { colStep: -1, rowStep: 0, wallBit: WALL_WEST },
} as const;

export function getAdjacentCell(cell: CellCoordinate, direction: MoveDirection): CellCoordinate {
  const { colStep, rowStep } = STEPS[direction];
  return { col: cell.col + colStep, row: cell.row + rowStep };
}

/** `from` and `to` are adjacent. */
export function getDirection(from: CellCoordinate, to: CellCoordinate): MoveDirection {
  if (from.row === to.row) return to.col > from.col ? 'right' : 'left';
  return to.row > from.row ? 'down' : 'up';
}

export function isOpen(maze: MazeResult, cell: CellCoordinate, direction: MoveDirection): boolean {
  return (maze.walls[cell.row * maze.cols + cell.col] & STEPS[direction].wallBit) === 0;
}

export function listOpenDirections(maze: MazeResult, cell: CellCoordinate): MoveDirection[] {
  return MOVE_DIRECTIONS.filter(direction => isOpen(maze, cell, direction));
}
