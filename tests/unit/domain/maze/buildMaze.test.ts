import { assertForRandomMasks } from './support/assertForRandomMasks';
import { ALGORITHMS, buildTestMaze, DIFFICULTIES } from './support/buildTestMaze';
import { createMask, createSquareMask, parseMask } from './support/cellMasks';
import {
  listInsideIndices,
  listOpenIndices,
  measureDistances,
  toIndex,
} from './support/referenceGraph';

describe.each(ALGORITHMS)('buildMaze with %s', algorithm => {
  it('connects exactly the cells of the mask', () => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm }, seed);
      const reached = measureDistances(toIndex(maze, maze.start), index =>
        listOpenIndices(maze, index)
      );
      expect([...reached.keys()].sort((a, b) => a - b)).toEqual(listInsideIndices(cellMask));
    });
  });

  it('opens one passage fewer than there are cells', () => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm }, seed);
      const openSides = listInsideIndices(maze).flatMap(index => listOpenIndices(maze, index));
      expect(openSides.length / 2).toBe(cellMask.cellCount - 1);
    });
  });

  it('stores each passage in both of its cells', () => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm }, seed);
      const oneWayIndices = listInsideIndices(maze).filter(index =>
        listOpenIndices(maze, index).some(open => !listOpenIndices(maze, open).includes(index))
      );
      expect(oneWayIndices).toEqual([]);
    });
  });

  it.each(DIFFICULTIES)('returns a solution that crosses no wall on %s', difficulty => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm, difficulty }, seed);
      const indices = maze.solution.map(cell => toIndex(maze, cell));
      const blockedSteps = indices
        .slice(1)
        .filter((index, step) => !listOpenIndices(maze, indices[step]).includes(index));
      expect(blockedSteps).toEqual([]);
    });
  });

  it('returns a solution from the start to the goal', () => {
    assertForRandomMasks((cellMask, seed) => {
      const { start, goal, solution } = buildTestMaze(cellMask, { algorithm }, seed);
      expect([solution.at(0), solution.at(-1)]).toEqual([start, goal]);
    });
  });

  it('returns a solution that visits no cell twice', () => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm }, seed);
      const indices = new Set(maze.solution.map(cell => toIndex(maze, cell)));
      expect(indices.size).toBe(maze.solution.length);
    });
  });

  it('builds the same maze from the same seed', () => {
    assertForRandomMasks((cellMask, seed) => {
      const expected = buildTestMaze(cellMask, { algorithm }, seed);
      expect(buildTestMaze(cellMask, { algorithm }, seed)).toEqual(expected);
    });
  });

  it('builds different walls from each seed', () => {
    const seeds = [-(2 ** 31), -1, 0, 1, 2, 2 ** 31 - 1];
    const layouts = seeds.map(seed =>
      buildTestMaze(createSquareMask(10), { algorithm }, seed).walls.join()
    );
    expect(new Set(layouts).size).toBe(seeds.length);
  });

  it.each([
    ['the difficulty', { difficulty: 'easy' }],
    ['stored markers', { start: { col: 3, row: 4 }, goal: { col: 7, row: 1 } }],
    ['the appearance', { wallColor: '#FF0000', wallThickness: 8, background: 'color' }],
  ] as const)('builds walls that do not depend on %s', (_, overrides) => {
    const cellMask = createSquareMask(10);
    const expected = buildTestMaze(cellMask, { algorithm }).walls;
    expect(buildTestMaze(cellMask, { algorithm, ...overrides }).walls).toEqual(expected);
  });

  it('solves a corridor of 40,000 cells', () => {
    const corridor = createMask(40_000, new Array(40_000).fill(true));
    const { solution } = buildTestMaze(corridor, { algorithm, difficulty: 'hard' });
    expect(solution.length).toBe(40_000);
  });

  it.each([
    ['no cells', ['..']],
    ['one cell', ['#.']],
  ])('rejects a mask with %s', (_, lines) => {
    expect(() => buildTestMaze(parseMask(lines), { algorithm })).toThrow('at least 2 cells');
  });

  it.each([
    ['lie apart', ['###.###', '###.###', '###.###']],
    ['touch diagonally', ['##..', '##..', '..##', '..##']],
    ['are nested', ['######', '#....#', '#.##.#', '#.##.#', '#....#', '######']],
  ])('rejects a mask whose components %s', (_, lines) => {
    expect(() => buildTestMaze(parseMask(lines), { algorithm })).toThrow('must be connected');
  });
});
