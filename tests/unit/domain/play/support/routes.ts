import { ALL_WALLS } from '@domain/maze/directions';
import {
  WALL_EAST,
  WALL_NORTH,
  WALL_SOUTH,
  WALL_WEST,
  type CellCoordinate,
  type MazeResult,
} from '@domain/maze/types';

// A route is a string of steps from the cell (0, 0): U, R, D and L for up, right, down and left.

const GRID_SIZE = 40;

const STEPS: Record<string, { col: number; row: number; exit: number; entrance: number }> = {
  U: { col: 0, row: -1, exit: WALL_NORTH, entrance: WALL_SOUTH },
  R: { col: 1, row: 0, exit: WALL_EAST, entrance: WALL_WEST },
  D: { col: 0, row: 1, exit: WALL_SOUTH, entrance: WALL_NORTH },
  L: { col: -1, row: 0, exit: WALL_WEST, entrance: WALL_EAST },
};

export function parseRoute(route: string): CellCoordinate[] {
  const cells = [{ col: 0, row: 0 }];
  for (const letter of route) {
    const { col, row } = cells[cells.length - 1];
    cells.push({ col: col + STEPS[letter].col, row: row + STEPS[letter].row });
  }
  return cells;
}

/** Returns a maze whose only passages are the given routes. */
export function buildRouteMaze(solutionRoute: string, ...deadEndRoutes: string[]): MazeResult {
  const cellCount = GRID_SIZE * GRID_SIZE;
  const walls = new Uint8Array(cellCount).fill(ALL_WALLS);
  for (const route of [solutionRoute, ...deadEndRoutes]) {
    const indexes = parseRoute(route).map(({ col, row }) => row * GRID_SIZE + col);
    [...route].forEach((letter, step) => {
      walls[indexes[step]] &= ~STEPS[letter].exit;
      walls[indexes[step + 1]] &= ~STEPS[letter].entrance;
    });
  }
  const solution = parseRoute(solutionRoute);
  return {
    cols: GRID_SIZE,
    rows: GRID_SIZE,
    mask: new Array(cellCount).fill(true),
    cellCount,
    walls,
    start: solution[0],
    goal: solution[solution.length - 1],
    solution,
  };
}

/** Tells whether `to` is adjacent to `from` with no wall between them. */
export function isPassage(maze: MazeResult, from: CellCoordinate, to: CellCoordinate) {
  const step = Object.values(STEPS).find(
    ({ col, row }) => from.col + col === to.col && from.row + row === to.row
  );
  return step !== undefined && (maze.walls[from.row * maze.cols + from.col] & step.exit) === 0;
}
