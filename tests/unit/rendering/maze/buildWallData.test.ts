import { buildMaze } from '@domain/maze/buildMaze';
import { WALL_EAST, WALL_SOUTH } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { buildWallData } from '@rendering/maze/buildWallData';
import { parseWallData } from '@tests/support/parseWallData';

function buildMazeFromRows(rows, start, goal) {
  const mask = rows.flatMap(row => [...row].map(character => character === '#'));
  const cellCount = mask.filter(Boolean).length;
  const cellMask = { cols: rows[0].length, rows: rows.length, mask, cellCount };
  return buildMaze(cellMask, { ...INITIAL_MAZE_SETTINGS, start, goal }, 1);
}

const SQUARE = Array(6).fill('######');
const INNER_MARKERS = [
  { col: 2, row: 2 },
  { col: 3, row: 3 },
];

describe('buildWallData', () => {
  it('merges each side of the outline into one run', () => {
    const { outline } = buildWallData(buildMazeFromRows(SQUARE, ...INNER_MARKERS));

    expect(outline).toBe('M0 0h6M0 6h6M0 0v6M6 0v6');
  });

  it('draws exactly the walls between inside cells as inner walls', () => {
    const maze = buildMazeFromRows(SQUARE, ...INNER_MARKERS);
    const expectedEdges = [...maze.walls].flatMap((wallBits, index) => {
      const [col, row] = [index % 6, Math.floor(index / 6)];
      return [
        ...(col < 5 && wallBits & WALL_EAST ? [`v${col + 1},${row}`] : []),
        ...(row < 5 && wallBits & WALL_SOUTH ? [`h${col},${row + 1}`] : []),
      ];
    });

    expect(parseWallData(buildWallData(maze).inner).sort()).toEqual(expectedEdges.sort());
  });

  it('opens the outline beside a marker on the outer edge', () => {
    const maze = buildMazeFromRows(SQUARE, { col: 0, row: 2 }, { col: 3, row: 3 });

    expect(buildWallData(maze).outline).toBe('M0 0h6M0 6h6M0 0v2M0 3v3M6 0v6');
  });

  it('keeps the outline of a hole closed beside a marker', () => {
    const rows = ['#####', '#####', '##.##', '#####', '#####'];
    const maze = buildMazeFromRows(rows, { col: 1, row: 2 }, { col: 3, row: 2 });

    expect(parseWallData(buildWallData(maze).outline)).toEqual(
      expect.arrayContaining(['h2,2', 'h2,3', 'v2,2', 'v3,2'])
    );
  });

  it('draws the sides of a corridor as inner walls', () => {
    const maze = buildMazeFromRows(
      ['###.###', '#######', '###.###'],
      { col: 1, row: 1 },
      { col: 5, row: 1 }
    );
    const corridorMask = maze.mask.map((_, index) => index === 10);

    const innerEdges = parseWallData(buildWallData({ ...maze, corridorMask }).inner);

    expect(innerEdges).toEqual(expect.arrayContaining(['h3,1', 'h3,2']));
  });

  it('leaves the walls of the maze unchanged', () => {
    const maze = buildMazeFromRows(SQUARE, { col: 0, row: 2 }, { col: 5, row: 3 });
    const expectedWalls = maze.walls.slice();

    buildWallData(maze);

    expect(maze.walls).toEqual(expectedWalls);
  });
});
