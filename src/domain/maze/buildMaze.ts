import type { CellMask } from '@domain/shape/types';

import { buildDfsWalls } from './buildDfsWalls';
import { buildWilsonWalls } from './buildWilsonWalls';
import { createRandomInt } from './createRandomInt';
import { findSolution } from './findSolution';
import { createPaddedGrid, removePadding } from './paddedGrid';
import type { MazeResult, MazeSettings } from './types';

const WALL_BUILDERS = { dfs: buildDfsWalls, wilson: buildWilsonWalls } as const;

/**
 * Builds a perfect maze over `cellMask`. The walls depend only on the mask, `settings.algorithm`
 * and `seed`. Projects store no walls, so any change to the output changes the users' saved mazes.
 *
 * @throws RangeError when `cellMask` has fewer than 2 cells or is not 4-connected.
 */
export function buildMaze(cellMask: CellMask, settings: MazeSettings, seed: number): MazeResult {
  const grid = createPaddedGrid(cellMask);
  if (grid.cells.length < 2) {
    throw new RangeError(`cellMask must have at least 2 cells, but has ${grid.cells.length}`);
  }

  const walls = WALL_BUILDERS[settings.algorithm](grid, createRandomInt(seed));
  const solution = findSolution(cellMask, grid, walls, settings);
  return {
    ...cellMask,
    walls: removePadding(grid, walls),
    start: solution[0],
    goal: solution[solution.length - 1],
    solution,
  };
}
