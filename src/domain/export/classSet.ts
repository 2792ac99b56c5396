import { MAX_CLASS_SET_CELL_COUNT, MAX_CLASS_SET_SIZE } from '@config/limits';
import { buildMaze } from '@domain/maze/buildMaze';
import { deriveSeed } from '@domain/maze/deriveSeed';
import type { MazeResult, MazeSettings } from '@domain/maze/types';

/** Returns the maze at a zero-based index of a class set. */
export type MazeSeries = (index: number) => MazeResult;

export function getMaxMazeCount(cellCount: number): number {
  return Math.min(MAX_CLASS_SET_SIZE, Math.floor(MAX_CLASS_SET_CELL_COUNT / cellCount));
}

/**
 * Returns the series that starts with `firstMaze`, which `settings` and `seed` produced. The other
 * mazes share its cells and settings. Each is built once, on first use.
 */
export function createMazeSeries(
  firstMaze: MazeResult,
  settings: MazeSettings,
  seed: number
): MazeSeries {
  const mazes = [firstMaze];
  return index => (mazes[index] ??= buildMaze(firstMaze, settings, deriveSeed(seed, index)));
}
