import type { Algorithm } from '@domain/maze/types';
import type { CellMask } from '@domain/shape/types';

import { buildTestMaze } from './support/buildTestMaze';
import { createSquareMask, parseMask } from './support/cellMasks';
import { countSpanningTrees, listInsideIndices, listOpenIndices } from './support/referenceGraph';

const SAMPLES_PER_TREE = 100;

/** Returns how often each distinct maze occurs, over consecutive seeds. */
function sampleWilsonFrequencies(cellMask: CellMask, treeCount: number) {
  const frequencies = new Map<string, number>();
  for (let seed = 0; seed < treeCount * SAMPLES_PER_TREE; seed++) {
    const { walls } = buildTestMaze(cellMask, { algorithm: 'wilson', difficulty: 'hard' }, seed);
    const key = walls.join();
    frequencies.set(key, (frequencies.get(key) ?? 0) + 1);
  }
  return [...frequencies.values()];
}

function computeChiSquare(frequencies: number[]) {
  return frequencies.reduce(
    (sum, frequency) => sum + (frequency - SAMPLES_PER_TREE) ** 2 / SAMPLES_PER_TREE,
    0
  );
}

/** The 99.9th percentile of the chi-square distribution, by the Wilson-Hilferty approximation. */
function getCriticalValue(degreesOfFreedom: number) {
  const variance = 2 / (9 * degreesOfFreedom);
  return degreesOfFreedom * (1 - variance + 3.09 * Math.sqrt(variance)) ** 3;
}

function measureDeadEndShare(algorithm: Algorithm) {
  const mazes = [1, 2, 3, 4, 5].map(seed =>
    buildTestMaze(createSquareMask(100), { algorithm }, seed)
  );
  const degrees = mazes.flatMap(maze =>
    listInsideIndices(maze).map(index => listOpenIndices(maze, index).length)
  );
  return degrees.filter(degree => degree === 1).length / degrees.length;
}

describe('the reference count of spanning trees', () => {
  it('is 192 for a 3 x 3 grid (OEIS A007341)', () => {
    expect(countSpanningTrees(createSquareMask(3))).toBe(192);
  });
});

describe.each([
  ['a 3 x 3 grid', ['###', '###', '###']],
  ['a mask with a hole', ['####', '#.##', '####']],
  ['a mask with two holes', ['#####', '#.#.#', '#####']],
  ['a mask with holes that touch diagonally', ['####', '#.##', '##.#', '####']],
  ['a mask with a hole that touches the outside diagonally', ['.###', '#.##', '####', '##..']],
])('Wilson on %s', (_, lines) => {
  const cellMask = parseMask(lines);
  const treeCount = countSpanningTrees(cellMask);
  let frequencies: number[];

  beforeAll(() => {
    frequencies = sampleWilsonFrequencies(cellMask, treeCount);
  });

  it(`produces all ${treeCount} spanning trees`, () => {
    expect(frequencies).toHaveLength(treeCount);
  });

  it('produces each spanning tree equally often', () => {
    expect(computeChiSquare(frequencies)).toBeLessThan(getCriticalValue(treeCount - 1));
  });
});

describe('dead ends in a 100 x 100 grid', () => {
  it('are 10% of the cells with DFS', () => {
    expect(measureDeadEndShare('dfs')).toBeCloseTo(0.1, 2);
  });

  it('are 29.3% of the cells with Wilson', () => {
    expect(measureDeadEndShare('wilson')).toBeCloseTo(0.293, 2);
  });
});
