import { fillStrokes } from './fillStrokes';
import { layOutCells } from './layOutCells';
import type { CellMask, Shape } from './types';

/**
 * Turns a drawing into the cells of its maze. Projects store no mask, so any change to the output
 * changes the users' saved mazes. For the same reason every stage uses only arithmetic that is
 * identical in all JavaScript engines: no `Math.hypot`, `Math.pow` or trigonometry.
 */
export function buildCellMask(shape: Shape, cellSize: number): CellMask {
  const { cols, rows, mask, cellCount } = layOutCells(fillStrokes(shape.strokes), shape, cellSize);
  return { cols, rows, mask, cellCount };
}
