import type { CellMask } from '@domain/shape/types';

import type { CellCoordinate } from './types';

/** Returns whether `cell` belongs to the mask. A cell beyond the grid does not. */
export function isInsideCell({ cols, mask }: CellMask, { col, row }: CellCoordinate): boolean {
  // Without these checks, the index could be that of another cell.
  if (col < 0 || col >= cols || !Number.isInteger(row)) return false;
  return mask[row * cols + col] === true;
}
