import { CANVAS_SIZE } from '@config/limits';
import type { Region } from '@domain/geometry/region';
import type { Point, Rect } from '@domain/geometry/types';

import { findFirstCellFrom, getCellCenter, getGridSize, sampleCells } from './cellGrid';
import type { Area } from './types';

/** A point where the lasso crosses a row of cell centres, downward (1) or upward (-1). */
type Crossing = { x: number; direction: number };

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
  const crossingsByRow = listCrossings(points, cellSize);
  return sampleCells(cellSize, (_, row) => {
    const intervals: number[] = [];
    let winding = 0;
    for (const { x, direction } of crossingsByRow[row].sort((a, b) => a.x - b.x)) {
      if (winding === 0 || winding + direction === 0) intervals.push(x);
      winding += direction;
    }
    return intervals;
  });
}

function listCrossings(points: Point[], cellSize: number): Crossing[][] {
  const crossingsByRow = Array.from({ length: getGridSize(cellSize) }, (): Crossing[] => []);
  points.forEach((from, index) => {
    const to = points[(index + 1) % points.length];
    const direction = from.y < to.y ? 1 : -1;
    const top = direction === 1 ? from : to;
    const bottom = direction === 1 ? to : from;
    const endRow = findFirstCellFrom(bottom.y, cellSize);
    for (let row = findFirstCellFrom(top.y, cellSize); row < endRow; row++) {
      const fraction = (getCellCenter(row, cellSize) - top.y) / (bottom.y - top.y);
      crossingsByRow[row].push({ x: top.x + (bottom.x - top.x) * fraction, direction });
    }
  });
  return crossingsByRow;
}
