import type { CellMask } from '@domain/shape/types';

import type { CellCoordinate } from './types';

/**
 * A cell mask with a border of outside cells, so that reading an adjacent cell needs no bounds
 * check. The stages of `buildMaze` identify a cell by its row-major index in this grid.
 */
export type PaddedGrid = {
  /** Entries per row, the border included. */
  stride: number;
  /** 1 for an inside cell, otherwise 0. */
  isInside: Uint8Array;
  /** The inside cells in row-major order. */
  cells: Int32Array;
  /** The index offset of the adjacent cell in each direction. */
  offsets: readonly number[];
};

export function createPaddedGrid({ cols, rows, mask }: CellMask): PaddedGrid {
  const stride = cols + 2;
  const isInside = new Uint8Array(stride * (rows + 2));
  const cells = new Int32Array(mask.length);
  let cellCount = 0;
  for (let row = 0; row < rows; row++) {
    const rowEnd = (row + 1) * cols;
    let cell = (row + 1) * stride + 1;
    for (let maskIndex = row * cols; maskIndex < rowEnd; maskIndex++, cell++) {
      if (mask[maskIndex]) {
        isInside[cell] = 1;
        cells[cellCount++] = cell;
      }
    }
  }
  return {
    stride,
    isInside,
    cells: cells.subarray(0, cellCount),
    offsets: [-stride, 1, stride, -1],
  };
}

export function getCellIndex({ stride }: PaddedGrid, { col, row }: CellCoordinate): number {
  return (row + 1) * stride + col + 1;
}

export function getCellCoordinate({ stride }: PaddedGrid, cell: number): CellCoordinate {
  const paddedCol = cell % stride;
  return { col: paddedCol - 1, row: (cell - paddedCol) / stride - 1 };
}

/** Converts one byte per cell of the padded grid to one byte per entry of the cell mask. */
export function removePadding({ stride }: PaddedGrid, paddedValues: Uint8Array): Uint8Array {
  const cols = stride - 2;
  const rows = paddedValues.length / stride - 2;
  const values = new Uint8Array(cols * rows);
  for (let row = 0; row < rows; row++) {
    const rowStart = (row + 1) * stride + 1;
    values.set(paddedValues.subarray(rowStart, rowStart + cols), row * cols);
  }
  return values;
}
