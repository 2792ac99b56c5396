// Projects store a seed instead of a maze. A failure here means that saved mazes would change.
import { createHash } from 'node:crypto';

import { createRandomInt } from '@domain/maze/createRandomInt';
import { deriveSeed } from '@domain/maze/deriveSeed';
import type { MazeResult } from '@domain/maze/types';

import { buildTestMaze } from './support/buildTestMaze';
import { createSquareMask, parseMask } from './support/cellMasks';

const SEED = 2024;

const HEART_WITH_HOLES = parseMask([
  '.###..###.',
  '##########',
  '##.####.##',
  '###.######',
  '.########.',
  '..#####.#.',
  '...####...',
]);

/** One string per row, with the wall bits of each inside cell as a hexadecimal digit. */
function formatWalls({ cols, rows, mask, walls }: MazeResult) {
  const digits = mask.map((isInside, index) => (isInside ? walls[index].toString(16) : '.'));
  return Array.from({ length: rows }, (_, row) =>
    digits.slice(row * cols, (row + 1) * cols).join('')
  );
}

describe('the stored format', () => {
  it('pins the random sequence', () => {
    const randomInt = createRandomInt(SEED);
    expect(Array.from({ length: 4 }, () => randomInt(2 ** 31))).toEqual([
      1315518736, 1163343944, 2067260053, 2010399353,
    ]);
  });

  it('pins derived seeds', () => {
    expect([1, 2, 39].map(index => deriveSeed(SEED, index))).toEqual([
      -1467306885, 1308913926, 1382086800,
    ]);
  });

  it('pins the DFS walls of a mask with holes', () => {
    expect(formatWalls(buildTestMaze(HEART_WITH_HOLES, { algorithm: 'dfs' }, SEED))).toEqual([
      '.97b..d13.',
      'bad05116c3',
      '86.c3ae.96',
      'c3b.ec3947',
      '.c43952c3.',
      '..d46ba.e.',
      '...d546...',
    ]);
  });

  it('pins the Wilson walls of a mask with holes', () => {
    expect(formatWalls(buildTestMaze(HEART_WITH_HOLES, { algorithm: 'wilson' }, SEED))).toEqual([
      '.bbb..957.',
      'bc44390553',
      '87.d42e.92',
      'c17.ba956e',
      '.c396a853.',
      '..c2baa.e.',
      '...c46e...',
    ]);
  });

  it.each([
    ['dfs', '3f704010a43b256a866d531bd66ae118288715199fbf375d11ca310ec8a0aced'],
    ['wilson', 'a573f27db382b1379f1286ea623249fa1eee55158700088e8927a2dfcf57e791'],
  ] as const)(
    'pins the %s walls of a 100 x 100 grid with a negative seed',
    (algorithm, expectedHash) => {
      const { walls } = buildTestMaze(createSquareMask(100), { algorithm }, -SEED);
      expect(createHash('sha256').update(walls).digest('hex')).toBe(expectedHash);
    }
  );

  it.each([
    ['dfs', 'easy', { col: 0, row: 12 }, { col: 99, row: 99 }],
    ['dfs', 'medium', { col: 36, row: 87 }, { col: 88, row: 45 }],
    ['dfs', 'hard', { col: 42, row: 27 }, { col: 36, row: 87 }],
    ['wilson', 'easy', { col: 0, row: 18 }, { col: 99, row: 67 }],
    ['wilson', 'medium', { col: 0, row: 9 }, { col: 63, row: 99 }],
    ['wilson', 'hard', { col: 2, row: 5 }, { col: 17, row: 59 }],
  ] as const)(
    'pins the %s markers of a 100 x 100 grid on %s',
    (algorithm, difficulty, start, goal) => {
      const maze = buildTestMaze(createSquareMask(100), { algorithm, difficulty }, SEED);
      expect([maze.start, maze.goal]).toEqual([start, goal]);
    }
  );
});
