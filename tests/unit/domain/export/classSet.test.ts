import { createMazeSeries, getMaxMazeCount } from '@domain/export/classSet';
import { buildMaze } from '@domain/maze/buildMaze';
import { deriveSeed } from '@domain/maze/deriveSeed';
import type { MazeSettings } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';

const SQUARE = { cols: 15, rows: 15, mask: Array(225).fill(true), cellCount: 225 };
const SEED = 7;

function createSeries(overrides: Partial<MazeSettings> = {}) {
  const settings = { ...INITIAL_MAZE_SETTINGS, ...overrides };
  const firstMaze = buildMaze(SQUARE, settings, SEED);
  return { settings, firstMaze, getMaze: createMazeSeries(firstMaze, settings, SEED) };
}

it('starts with the maze on screen', () => {
  const { firstMaze, getMaze } = createSeries();

  expect(getMaze(0)).toBe(firstMaze);
});

it('has 40 different mazes', () => {
  const { getMaze } = createSeries();
  const layouts = Array.from({ length: 40 }, (_, index) => getMaze(index).walls.join());

  expect(new Set(layouts).size).toBe(40);
});

it('builds each maze from a derived seed with the same algorithm and difficulty', () => {
  const { settings, getMaze } = createSeries({ algorithm: 'wilson', difficulty: 'hard' });

  expect(getMaze(5)).toEqual(buildMaze(SQUARE, settings, deriveSeed(SEED, 5)));
});

it('keeps dragged markers', () => {
  const markers = { start: { col: 3, row: 4 }, goal: { col: 12, row: 9 } };

  expect(createSeries(markers).getMaze(5)).toMatchObject(markers);
});

it.each([
  [200, 40],
  [10_000, 40],
  [10_001, 39],
  [40_000, 10],
])('limits a set of %i-cell mazes to %i', (cellCount, expectedCount) => {
  expect(getMaxMazeCount(cellCount)).toBe(expectedCount);
});
