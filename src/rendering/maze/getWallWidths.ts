import type { MazeSettings } from '@domain/maze/types';

// Shares of the cell size. The limits keep every passage open.
const MAX_INNER_WIDTH = 0.4;
const MAX_OUTLINE_WIDTH = 0.5;

/** Returns the drawn widths of the inner walls and the outline, in cell units. */
export function getWallWidths({
  wallThickness,
  cellSize,
}: Pick<MazeSettings, 'wallThickness' | 'cellSize'>): { inner: number; outline: number } {
  const inner = Math.min(wallThickness / cellSize, MAX_INNER_WIDTH);
  return { inner, outline: Math.min(2 * inner, MAX_OUTLINE_WIDTH) };
}
