import { CANVAS_SIZE } from '@config/limits';
import { clamp } from '@domain/geometry/clamp';
import type { Region } from '@domain/geometry/region';
import { appendRun } from '@domain/geometry/region';

/** Returns the number of columns of the grid, which is also its number of rows. */
export function getGridSize(cellSize: number): number {
  return Math.floor(CANVAS_SIZE / cellSize);
}

export function getCellCenter(index: number, cellSize: number): number {
  return (index + 0.5) * cellSize;
}

/** Returns the first column or row with its centre at or after `coordinate`, up to the grid size. */
export function findFirstCellFrom(coordinate: number, cellSize: number): number {
  if (coordinate <= cellSize / 2) return 0;
  return clamp(Math.ceil(coordinate / cellSize - 0.5), 0, getGridSize(cellSize));
}

/**
 * Returns the cells whose centre is in a shape. `getIntervals` describes the shape on the
 * horizontal line at `y`, as ascending `[start, end, ...]` in canvas units.
 */
export function sampleCells(
  cellSize: number,
  getIntervals: (y: number, row: number) => number[]
): Region {
  return Array.from({ length: getGridSize(cellSize) }, (_, row) => {
    const intervals = getIntervals(getCellCenter(row, cellSize), row);
    const runs: number[] = [];
    for (let index = 0; index < intervals.length; index += 2) {
      const start = findFirstCellFrom(intervals[index], cellSize);
      appendRun(runs, start, findFirstCellFrom(intervals[index + 1], cellSize));
    }
    return runs;
  });
}
