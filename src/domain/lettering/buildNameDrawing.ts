import { MIN_CELL_SIZE, MIN_WALL_THICKNESS } from '@config/limits';
import type { Drawing } from '@domain/project/drawing';
import { buildClosedStroke } from '@domain/shape/buildClosedStroke';

import { countSamplingDefects } from './countSamplingDefects';
import { findMinCellsPerEm, layOutName, type NameLayout } from './layOutName';
import { CELLS_PER_EM_STEP } from './letteringGrid';
import type { Font } from './parseFont';

/** How many finer grids are tried to keep an accent or a counter intact. */
const MAX_REFINEMENT_COUNT = 6;

/** Share of the cell size. Thicker walls would fill the small cells of a long name. */
const WALL_THICKNESS_RATIO = 0.15;

export type NameDrawing = Omit<Drawing, 'areaMode' | 'areaRect' | 'lassoPoints'>;

/** Letters a valid `name` on the coarsest grid that keeps every letter, accent and counter. */
export function buildNameDrawing(font: Font, name: string): NameDrawing {
  const minCellsPerEm = findMinCellsPerEm(font, name);
  let best = convertLayout(layOutName(font, name, minCellsPerEm));
  let minDefectCount = countSamplingDefects(best.strokes, best.cellSize);

  for (let step = 1; step <= MAX_REFINEMENT_COUNT && minDefectCount > 0; step++) {
    const drawing = convertLayout(layOutName(font, name, minCellsPerEm + step * CELLS_PER_EM_STEP));
    if (drawing.cellSize < MIN_CELL_SIZE) break;
    const defectCount = countSamplingDefects(drawing.strokes, drawing.cellSize);
    if (defectCount < minDefectCount) {
      best = drawing;
      minDefectCount = defectCount;
    }
  }
  return best;
}

function convertLayout({ polygons, cellSize }: NameLayout): NameDrawing {
  return {
    strokes: polygons.map(polygon => buildClosedStroke(polygon)),
    cellSize,
    wallThickness: Math.max(Math.round(cellSize * WALL_THICKNESS_RATIO), MIN_WALL_THICKNESS),
    shouldConnectComponents: true,
  };
}
