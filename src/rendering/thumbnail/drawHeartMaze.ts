import { buildMaze } from '@domain/maze/buildMaze';
import type { MazeSettings } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { drawCellLine } from '@rendering/maze/drawCellLine';
import { drawMarkers } from '@rendering/maze/drawMarkers';
import { drawWalls } from '@rendering/maze/drawWalls';
import { mazeColors } from '@rendering/maze/mazeColors';
import type { SvgPath } from '@rendering/svg/SvgPath';

const HEART_ROWS = [
  '..###...###..',
  '.#####.#####.',
  '#############',
  '#############',
  '#############',
  '#############',
  '.###########.',
  '..#########..',
  '...#######...',
  '....#####....',
  '.....###.....',
  '......#......',
];

export const HEART_GRID = { cols: HEART_ROWS[0].length, rows: HEART_ROWS.length };

const SEED = 5;
const SETTINGS: MazeSettings = {
  ...INITIAL_MAZE_SETTINGS,
  start: { col: 0, row: 3 },
  goal: { col: 12, row: 4 },
};

/** How much of the solution is drawn, so that the maze looks like a game in progress. */
const SOLVED_RATIO = 0.65;

/** Returns a small heart-shaped maze, in cell units. */
export function drawHeartMaze(wallColor: string): SvgPath[] {
  const mask = [...HEART_ROWS.join('')].map(character => character === '#');
  const cellMask = { ...HEART_GRID, mask, cellCount: mask.filter(Boolean).length };
  const maze = buildMaze(cellMask, SETTINGS, SEED);
  const solvedCells = maze.solution.slice(0, Math.round(maze.solution.length * SOLVED_RATIO));

  return [
    ...drawWalls(maze, { ...SETTINGS, wallColor }),
    ...drawCellLine(solvedCells, mazeColors.solution, 0),
    ...drawMarkers(maze, 0),
  ];
}
