import type { PaperSize } from '@config/paper';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import type { MazeSettings } from '@domain/maze/types';
import type { CellMask } from '@domain/shape/types';
import { getWallWidths } from '@rendering/maze/getWallWidths';

import { applyMinWallWidth } from './applyMinWallWidth';
import { findDefaultLayout } from './findDefaultLayout';

/**
 * Returns the clear width, in mm, between two inner walls on `paperSize` in its default
 * orientation. An empty `cellMask` gives 0.
 */
export function measurePassageWidth(
  cellMask: CellMask,
  settings: MazeSettings,
  paperSize: PaperSize
): number {
  if (cellMask.cellCount === 0) return 0;
  const { cellSizeMm } = findDefaultLayout(getMaskBounds(cellMask), paperSize);
  return cellSizeMm * (1 - getWallWidths(applyMinWallWidth(settings, cellSizeMm)).inner);
}
