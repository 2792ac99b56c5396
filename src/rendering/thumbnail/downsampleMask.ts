import type { CellMask } from '@domain/shape/types';

/**
 * Returns `source` on a grid of `scale` times its columns and rows, for a `scale` of at most 1. A
 * cell is inside when any source cell in it is, so a connected mask stays connected.
 */
export function downsampleMask(source: CellMask, scale: number): CellMask {
  const cols = Math.ceil(source.cols * scale);
  const rows = Math.ceil(source.rows * scale);
  const mask = new Array<boolean>(cols * rows).fill(false);

  for (let row = 0; row < source.rows; row++) {
    const rowOffset = Math.floor(row * scale) * cols;
    for (let col = 0; col < source.cols; col++) {
      if (source.mask[row * source.cols + col]) mask[rowOffset + Math.floor(col * scale)] = true;
    }
  }
  return { cols, rows, mask, cellCount: mask.filter(Boolean).length };
}
