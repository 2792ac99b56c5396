import type { Region } from './region';

/** A seed label for `growSeeds` is 0 or more. */
const UNREACHED = -1;
const BLOCKED = -2;

/** A square grid with a blocked border. A cell is identified by its row-major index in it. */
export type SeedGrid = { stride: number; labels: Int32Array };

/** Creates a grid without seeds, in which only the cells of the square `passable` are reachable. */
export function createSeedGrid(passable: Region): SeedGrid {
  const stride = passable.length + 2;
  const grid = { stride, labels: new Int32Array(stride * stride).fill(BLOCKED) };
  labelRegion(grid, passable, UNREACHED);
  return grid;
}

export function labelRun(
  { stride, labels }: SeedGrid,
  label: number,
  row: number,
  start: number,
  end: number
): void {
  const rowOffset = (row + 1) * stride + 1;
  labels.fill(label, rowOffset + start, rowOffset + end);
}

export function labelRegion(grid: SeedGrid, region: Region, label: number): void {
  region.forEach((runs, row) => {
    for (let index = 0; index < runs.length; index += 2) {
      labelRun(grid, label, row, runs[index], runs[index + 1]);
    }
  });
}

/**
 * Gives each reachable cell of `grid` the label of the nearest seed, by breadth-first search.
 * Returns the number of steps from each cell to that seed.
 */
export function growSeeds({ stride, labels }: SeedGrid): Int32Array {
  const distances = new Int32Array(labels.length);
  const queue = new Int32Array(labels.length);
  let queueLength = 0;
  for (let cell = 0; cell < labels.length; cell++) {
    if (labels[cell] >= 0) queue[queueLength++] = cell;
  }

  const offsets = [-1, 1, -stride, stride];
  for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
    const cell = queue[queueIndex];
    for (let direction = 0; direction < 4; direction++) {
      const adjacent = cell + offsets[direction];
      if (labels[adjacent] !== UNREACHED) continue;
      labels[adjacent] = labels[cell];
      distances[adjacent] = distances[cell] + 1;
      queue[queueLength++] = adjacent;
    }
  }
  return distances;
}

/** Returns the cells of `grid` whose entry in `values`, indexed like `grid.labels`, is `value`. */
export function selectGridCells({ stride }: SeedGrid, values: Int32Array, value: number): Region {
  return Array.from({ length: stride - 2 }, (_, row) => {
    const rowOffset = (row + 1) * stride + 1;
    const runs: number[] = [];
    let isRunOpen = false;
    for (let col = 0; col < stride - 1; col++) {
      if ((values[rowOffset + col] === value) === isRunOpen) continue;
      runs.push(col);
      isRunOpen = !isRunOpen;
    }
    return runs;
  });
}
