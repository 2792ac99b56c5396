import fc from 'fast-check';

import { extendPath } from '@domain/play/extendPath';
import { buildTestMaze } from '@tests/unit/domain/maze/support/buildTestMaze';
import { createSquareMask } from '@tests/unit/domain/maze/support/cellMasks';

import { buildRouteMaze, isPassage, parseRoute } from './support/routes';

const START = parseRoute('');

describe('extendPath', () => {
  it('moves 6 cells for two samples 6 cells apart in a corridor', () => {
    const maze = buildRouteMaze('RRRRRRRRRR');
    const path = extendPath(maze, START, { x: 1.5, y: 0.5 });
    expect(extendPath(maze, path, { x: 7.5, y: 0.5 })).toEqual(parseRoute('RRRRRRR'));
  });

  it('moves nothing for a pointer across a wall, even when a short way around exists', () => {
    expect(extendPath(buildRouteMaze('RDLDD'), START, { x: 0.5, y: 1.5 })).toBe(START);
  });

  it('does not solve the maze for a pointer held on the goal', () => {
    const maze = buildRouteMaze('RRDDLL');
    let path = START;
    for (let count = 0; count < 20; count++) path = extendPath(maze, path, { x: 0.5, y: 2.5 });
    expect(path).toEqual(START);
  });

  it('stops at a wall', () => {
    const maze = buildRouteMaze('RRDD');
    expect(extendPath(maze, START, { x: 9.5, y: 0.5 })).toEqual(parseRoute('RR'));
  });

  it('slides along a wall that the pointer has crossed', () => {
    const maze = buildRouteMaze('RRRRRRRR');
    expect(extendPath(maze, START, { x: 5.5, y: 1.9 })).toEqual(parseRoute('RRRRR'));
  });

  it('turns the corners between two samples', () => {
    const maze = buildRouteMaze('RDRRDDRRR');
    expect(extendPath(maze, START, { x: 4.5, y: 3.5 })).toEqual(parseRoute('RDRRDDR'));
  });

  it('is not caught in a side passage when the pointer cuts a corner', () => {
    const maze = buildRouteMaze('DRRRR', 'RR');
    expect(extendPath(maze, START, { x: 2.5, y: 1.5 })).toEqual(parseRoute('DRR'));
  });

  it('passes a side passage that a fast pointer wobbles towards', () => {
    const maze = buildRouteMaze('RRRRRRRR', 'RRD');
    expect(extendPath(maze, START, { x: 6.5, y: 1.2 })).toEqual(parseRoute('RRRRRR'));
  });

  it('retracts when the pointer goes back', () => {
    const maze = buildRouteMaze('RRRDDD');
    expect(extendPath(maze, parseRoute('RRRDD'), { x: 1.5, y: 0.5 })).toEqual(parseRoute('R'));
  });

  it('retracts from one branch and enters another in one sample', () => {
    const maze = buildRouteMaze('RRRRR', 'RD');
    expect(extendPath(maze, parseRoute('RD'), { x: 3.5, y: 0.5 })).toEqual(parseRoute('RRR'));
  });

  it('stops on the goal when the pointer overshoots it', () => {
    const maze = buildRouteMaze('RRR', 'RRRRRR');
    expect(extendPath(maze, START, { x: 6.5, y: 0.5 })).toEqual(maze.solution);
  });

  it('does not leave the goal', () => {
    const maze = buildRouteMaze('RRR');
    expect(extendPath(maze, maze.solution, { x: 0.5, y: 0.5 })).toBe(maze.solution);
  });

  it('returns the same array for a pointer within the last cell', () => {
    expect(extendPath(buildRouteMaze('RRR'), START, { x: 0.99, y: 0.1 })).toBe(START);
  });

  it('does not modify the given path', () => {
    const path = parseRoute('RR');
    extendPath(buildRouteMaze('RRR'), path, { x: 0.5, y: 0.5 });
    expect(path).toEqual(parseRoute('RR'));
  });

  it('yields no path through a wall for any pointer sequence', () => {
    const coordinate = fc.noBias(fc.integer({ min: -300, max: 1500 })).map(value => value / 100);
    const pointers = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 40 });
    const algorithms = fc.constantFrom('dfs' as const, 'wilson' as const);

    fc.assert(
      fc.property(algorithms, fc.integer(), pointers, (algorithm, seed, sequence) => {
        const maze = buildTestMaze(createSquareMask(12), { algorithm }, seed);
        let path = [maze.start];
        for (const pointer of sequence) {
          const nextPath = extendPath(maze, path, pointer);
          const crossings = nextPath.filter(
            (cell, index) => index > 0 && !isPassage(maze, nextPath[index - 1], cell)
          );
          expect([nextPath[0], crossings]).toEqual([maze.start, []]);
          path = nextPath;
        }
      }),
      { seed: 1, numRuns: 100 }
    );
  });

  it.each(['dfs', 'wilson'] as const)(
    'follows a wobbling pointer that skips every other cell of a %s solution',
    algorithm => {
      const maze = buildTestMaze(createSquareMask(30), { algorithm, difficulty: 'hard' });
      const pointers = maze.solution
        .filter((cell, index) => index % 2 === 0 || cell === maze.goal)
        .map(({ col, row }, index) => ({
          x: col + 0.5 + 0.45 * Math.sin(index),
          y: row + 0.5 + 0.45 * Math.cos(index),
        }));
      const path = pointers.reduce((line, point) => extendPath(maze, line, point), [maze.start]);
      expect(path).toEqual(maze.solution);
    }
  );
});
