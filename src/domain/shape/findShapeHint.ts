import { MIN_CELL_COUNT, MIN_CELL_SIZE } from '@config/limits';
import { getRegionArea } from '@domain/geometry/region';

import type { ShapeFill } from './fillStrokes';
import { countCells } from './findCellComponents';
import { findLargestCellSize } from './findLargestCellSize';
import type { CellLayout } from './layOutCells';
import { planClosing } from './planClosing';
import type { Area, Stroke } from './types';

/** A drawing counts as open when closing it adds at least this share of its area. */
const MIN_ADDED_AREA_RATIO = 0.25;

/** Less area than the smallest cell counts as none: it is a few pixels where lines cross. */
const MIN_AREA = MIN_CELL_SIZE * MIN_CELL_SIZE;

export type ShapeHint =
  | { kind: 'empty' }
  /** `closingStrokes` is empty when closing adds no area. */
  | { kind: 'open'; closingStrokes: Stroke[] }
  | { kind: 'selectionTooSmall' }
  | { kind: 'droppedComponents' }
  /** `smallerCellSize` is the largest smaller size that gives enough cells. */
  | { kind: 'tooSmall'; smallerCellSize: number | null }
  | { kind: 'ready' };

export type ShapeHintInput = {
  strokes: Stroke[];
  area: Area;
  fill: ShapeFill;
  layout: CellLayout;
  cellSize: number;
};

/** Returns the first hint that applies, in the order of the `ShapeHint` union. */
export function findShapeHint({
  strokes,
  area,
  fill,
  layout,
  cellSize,
}: ShapeHintInput): ShapeHint {
  const insideArea = getRegionArea(fill.inside);
  const isAllErased = fill.penLines.length === 0 && insideArea === 0;
  if (strokes.length === 0 || isAllErased) return { kind: 'empty' };

  const { closingStrokes, addedArea } = planClosing(fill);
  const hasBrushArea = fill.brushArea !== null && getRegionArea(fill.brushArea) > 0;
  const hasNoArea = insideArea < MIN_AREA && !hasBrushArea;
  if (hasNoArea || addedArea >= MIN_ADDED_AREA_RATIO * insideArea) {
    return { kind: 'open', closingStrokes };
  }

  const hasEnoughCells = layout.cellCount >= MIN_CELL_COUNT;
  if (!hasEnoughCells && isWholeShapeLargeEnough(fill, area, cellSize)) {
    return { kind: 'selectionTooSmall' };
  }
  if (layout.droppedCellCount > 0) return { kind: 'droppedComponents' };
  if (hasEnoughCells) return { kind: 'ready' };
  return { kind: 'tooSmall', smallerCellSize: findLargestCellSize(fill, area, cellSize - 1) };
}

function isWholeShapeLargeEnough(fill: ShapeFill, area: Area, cellSize: number): boolean {
  return countCells(fill, { ...area, areaMode: 'whole' }, cellSize) >= MIN_CELL_COUNT;
}
