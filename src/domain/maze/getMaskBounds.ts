import type { Rect } from '@domain/geometry/types';
import type { CellMask } from '@domain/shape/types';

/** Returns the bounding box of the inside cells, in cell units. An empty mask gives all zeros. */
export function getMaskBounds({ cols, mask }: CellMask): Rect {
  const firstIndex = mask.indexOf(true);
  if (firstIndex === -1) return { x: 0, y: 0, w: 0, h: 0 };

  const minRow = Math.floor(firstIndex / cols);
  const maxRow = Math.floor(mask.lastIndexOf(true) / cols);
  let minCol = cols;
  let maxCol = 0;
  for (let row = minRow; row <= maxRow; row++) {
    const rowMask = mask.slice(row * cols, (row + 1) * cols);
    const firstCol = rowMask.indexOf(true);
    if (firstCol === -1) continue;
    minCol = Math.min(minCol, firstCol);
    maxCol = Math.max(maxCol, rowMask.lastIndexOf(true));
  }
  return { x: minCol, y: minRow, w: maxCol - minCol + 1, h: maxRow - minRow + 1 };
}
