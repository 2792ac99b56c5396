import { MAX_CELL_SIZE, MIN_CELL_COUNT } from '@config/limits';
import { transformPolygons } from '@domain/geometry/transformPolygons';
import type { Point } from '@domain/geometry/types';
import { getGridSize } from '@domain/shape/cellGrid';

import {
  CELLS_PER_EM_STEP,
  LETTERING_AREA_SIZE,
  LINE_GAP,
  MIN_CELLS_PER_EM,
} from './letteringGrid';
import { getLetterOutline } from './letterOutline';
import type { Font } from './parseFont';
import { typesetLine } from './typesetLine';
import { wrapName } from './wrapName';

/** A short name gets a finer grid, with about this many cells. */
const MIN_NAME_CELL_COUNT = 2 * MIN_CELL_COUNT;

/** `polygons` are the outlines of the letters and their counters, in canvas units. */
export type NameLayout = { polygons: Point[][]; cellSize: number };

/** Returns the coarsest grid on which `name` has enough cells for a maze. */
export function findMinCellsPerEm(font: Font, name: string): number {
  const area = [...name.replaceAll(' ', '')].reduce(
    (sum, character) => sum + getLetterOutline(font.charToGlyph(character)).area,
    0
  );
  const stepCount = Math.ceil(Math.sqrt(MIN_NAME_CELL_COUNT / area) / CELLS_PER_EM_STEP);
  return Math.max(MIN_CELLS_PER_EM, stepCount * CELLS_PER_EM_STEP);
}

/**
 * Centres a valid `name` on the canvas, with its letters aligned to the cells, at the largest cell
 * size that fits.
 */
export function layOutName(
  font: Font,
  name: string,
  cellsPerEm = findMinCellsPerEm(font, name)
): NameLayout {
  const lines = wrapName(font, name).map(text => typesetLine(font, text, cellsPerEm));
  const gapRows = Math.round(LINE_GAP * cellsPerEm);
  const cols = Math.max(...lines.map(line => line.cols));
  const rows = lines.reduce((sum, line) => sum + line.ascent + line.descent + gapRows, -gapRows);
  const cellSize = Math.min(MAX_CELL_SIZE, Math.floor(LETTERING_AREA_SIZE / Math.max(cols, rows)));

  const getMargin = (length: number): number => Math.round((getGridSize(cellSize) - length) / 2);
  const polygons: Point[][] = [];
  let topRow = getMargin(rows);
  for (const line of lines) {
    const baseline = topRow + line.ascent;
    for (const { outline, x } of line.letters) {
      const origin = { x: (getMargin(line.cols) + x) * cellSize, y: baseline * cellSize };
      polygons.push(...transformPolygons(outline.polygons, cellsPerEm * cellSize, origin));
    }
    topRow = baseline + line.descent + gapRows;
  }
  return { polygons, cellSize };
}
