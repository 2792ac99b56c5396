import { assertForRandomMasks } from './support/assertForRandomMasks';
import { ALGORITHMS, buildTestMaze, DIFFICULTIES } from './support/buildTestMaze';
import { createSquareMask, parseMask } from './support/cellMasks';
import {
  listInsideIndices,
  listOuterSides,
  listPairDistances,
  measureDiameter,
  toIndex,
} from './support/referenceGraph';

describe.each(ALGORITHMS)('automatic markers with %s', algorithm => {
  it('are the ends of the longest path on hard', () => {
    assertForRandomMasks((cellMask, seed) => {
      const maze = buildTestMaze(cellMask, { algorithm, difficulty: 'hard' }, seed);
      expect(maze.solution.length - 1).toBe(measureDiameter(maze));
    });
  });

  describe.each([
    ['easy', 40],
    ['medium', 70],
  ] as const)('on %s', (difficulty, percentage) => {
    const isWithinTolerance = (distance: number, diameter: number) =>
      Math.abs(100 * distance - percentage * diameter) <= 5 * diameter;

    it(`are ${percentage}% of the longest path apart, within 5 points or the nearest step`, () => {
      assertForRandomMasks((cellMask, seed) => {
        const maze = buildTestMaze(cellMask, { algorithm, difficulty }, seed);
        const diameter = measureDiameter(maze);
        const error = Math.abs(100 * (maze.solution.length - 1) - percentage * diameter);
        expect(error).toBeLessThanOrEqual(Math.max(5 * diameter, 60));
      });
    });

    it('are on the outer edge whenever such a pair is within 5 points', () => {
      assertForRandomMasks((cellMask, seed) => {
        const maze = buildTestMaze(cellMask, { algorithm, difficulty }, seed);
        const diameter = measureDiameter(maze);
        const outerSides = listOuterSides(maze);
        const edgeIndices = listInsideIndices(maze).filter(index => outerSides[index].length > 0);

        const isPairAvailable = listPairDistances(maze, edgeIndices).some(distance =>
          isWithinTolerance(distance, diameter)
        );
        const isPairUsed =
          edgeIndices.includes(toIndex(maze, maze.start)) &&
          edgeIndices.includes(toIndex(maze, maze.goal)) &&
          isWithinTolerance(maze.solution.length - 1, diameter);
        expect(isPairUsed).toBe(isPairAvailable);
      });
    });

    it('are usually on opposite parts of the shape', () => {
      const size = 30;
      const separations = Array.from({ length: 100 }, (_, seed) => {
        const settings = { algorithm, difficulty };
        const { start, goal } = buildTestMaze(createSquareMask(size), settings, seed);
        return Math.hypot(goal.col - start.col, goal.row - start.row);
      });
      expect(separations.filter(separation => separation > size / 2).length).toBeGreaterThan(90);
    });
  });
});

describe('automatic markers', () => {
  it('keep the target distance when the outer edge has no suitable pair', () => {
    // The longest path ends in the spiral, which the short outer ring encloses.
    const enclosedSpiral = parseMask([
      '#############',
      '#...........#',
      '###########.#',
      '#.........#.#',
      '#.#######.#.#',
      '#.#.....#.#.#',
      '#.#.###.#.#.#',
      '#.#.#...#.#.#',
      '#.#.#####.#.#',
      '#.#.......#.#',
      '#.#########.#',
      '#...........#',
      '#############',
    ]);
    const maze = buildTestMaze(enclosedSpiral, { difficulty: 'medium' });
    expect(maze.solution.length - 1).toBe(Math.round(0.7 * measureDiameter(maze)));
  });

  it.each(DIFFICULTIES)('are distinct in a mask of two cells on %s', difficulty => {
    expect(buildTestMaze(parseMask(['##']), { difficulty }).solution).toEqual([
      { col: 0, row: 0 },
      { col: 1, row: 0 },
    ]);
  });

  it('have the start nearer to the top left than the goal', () => {
    assertForRandomMasks((cellMask, seed) => {
      const { start, goal } = buildTestMaze(cellMask, {}, seed);
      expect(start.col + start.row).toBeLessThanOrEqual(goal.col + goal.row);
    });
  });
});

describe('stored markers', () => {
  const ring = parseMask(['####', '#..#', '####']);
  const start = { col: 3, row: 2 };

  it.each(DIFFICULTIES)('override the %s placement', difficulty => {
    const goal = { col: 1, row: 0 };
    expect(buildTestMaze(ring, { difficulty, start, goal })).toMatchObject({ start, goal });
  });

  it.each([
    ['is null', null],
    ['equals the other', { ...start }],
    ['is in a hole', { col: 1, row: 1 }],
    ['is beyond the grid', { col: 4, row: 0 }],
    ['is fractional', { col: 0, row: 0.5 }],
  ])('are ignored when one %s', (_, cell) => {
    const expected = buildTestMaze(ring, {});
    expect(buildTestMaze(ring, { start, goal: cell })).toEqual(expected);
    expect(buildTestMaze(ring, { start: cell, goal: start })).toEqual(expected);
  });
});
