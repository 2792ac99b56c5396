import { buildMaze } from '@domain/maze/buildMaze';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { buildWallData } from '@rendering/maze/buildWallData';
import { drawWalls } from '@rendering/maze/drawWalls';
import { createSquareMask } from '@tests/unit/domain/maze/support/cellMasks';

function drawSquareMaze(size: number) {
  const maze = buildMaze(createSquareMask(size), INITIAL_MAZE_SETTINGS, 1);
  const pathData = drawWalls(maze, INITIAL_MAZE_SETTINGS).map(({ d }) => d);
  return { pathData, ...buildWallData(maze) };
}

it('draws a small maze as one inner path and the outline', () => {
  const { pathData, inner, outline } = drawSquareMaze(50);

  expect(pathData).toEqual([inner, outline]);
});

it('draws a dense maze in paths of at most 400 walls', () => {
  const wallCounts = drawSquareMaze(100).pathData.map(d => d.split('M').length - 1);

  expect(Math.max(...wallCounts)).toBe(400);
});

it('keeps every wall of a dense maze', () => {
  const { pathData, inner, outline } = drawSquareMaze(100);

  expect(pathData.join('')).toBe(inner + outline);
});
