import type { CellMask } from '@domain/shape/types';

import type { CellCoordinate } from './types';

/** Returns whether `cell` belongs to the mask. A cell beyond the grid does not. */
export function isInsideCell({ cols, mask }: CellMask, { col, row }: CellCoordinate): boolean {
  // A row beyond the grid reads past the array, but a column would wrap into the adjacent row.
  return col >= 0 && col < cols && mask[row * cols + col] === true;
}
