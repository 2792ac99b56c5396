import { CANVAS_SIZE } from '@config/limits';
import { fillPolygons } from '@domain/geometry/fillPolygons';
import type { Region } from '@domain/geometry/region';
import type { Point, Rect } from '@domain/geometry/types';

import { getGridSize, sampleCells } from './cellGrid';
import type { Area } from './types';

/** Returns the cells of the grid whose centre is in the area selection. */
export function selectAreaCells(area: Area, cellSize: number): Region {
  const { areaMode, areaRect, lassoPoints } = area;
  if (areaMode === 'rect' && areaRect) return selectRectCells(areaRect, cellSize);
  if (areaMode === 'lasso' && lassoPoints) return selectLassoCells(lassoPoints, cellSize);
  return sampleCells(cellSize, () => [0, CANVAS_SIZE]);
}

/** `w` and `h` are negative when the rectangle was dragged leftward or upward. */
function selectRectCells({ x, y, w, h }: Rect, cellSize: number): Region {
  const top = Math.min(y, y + h);
  const bottom = Math.max(y, y + h);
  const interval = [Math.min(x, x + w), Math.max(x, x + w)];
  return sampleCells(cellSize, centerY => (centerY >= top && centerY < bottom ? interval : []));
}

/** Uses the non-zero winding rule, so a lasso that overlaps its own start has no hole there. */
function selectLassoCells(points: Point[], cellSize: number): Region {
  // One unit of y becomes one grid row, while x stays in canvas units.
  const polygon = points.map(({ x, y }) => ({ x, y: y / cellSize }));
  const intervalsByRow = fillPolygons([polygon], getGridSize(cellSize));
  return sampleCells(cellSize, (_, row) => intervalsByRow[row]);
}
