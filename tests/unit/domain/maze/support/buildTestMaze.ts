import { buildMaze } from '@domain/maze/buildMaze';
import type { MazeSettings } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import type { CellMask } from '@domain/shape/types';

export const ALGORITHMS = ['dfs', 'wilson'] as const;
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;

export function buildTestMaze(cellMask: CellMask, overrides: Partial<MazeSettings>, seed = 1) {
  return buildMaze(cellMask, { ...INITIAL_MAZE_SETTINGS, ...overrides }, seed);
}
