import { clamp } from '@domain/geometry/clamp';
import type { CellCoordinate } from '@domain/maze/types';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { mazeColors } from './mazeColors';

// In cell units. The casing is as wide as the narrowest passage, so it covers no wall.
const LINE_WIDTH = 0.38;
const CASING_WIDTH = 0.5;

/** Returns path data through the centres of adjacent `cells`, with one segment per straight run. */
export function buildCellLineData(cells: CellCoordinate[]): string {
  const commands = [`M${cells[0].col + 0.5} ${cells[0].row + 0.5}`];
  for (let index = 1; index < cells.length; index++) {
    const { col, row } = cells[index];
    const next: CellCoordinate | undefined = cells[index + 1];
    if (row === cells[index - 1].row) {
      if (next?.row !== row) commands.push(`H${col + 0.5}`);
    } else if (next?.col !== col) {
      commands.push(`V${row + 0.5}`);
    }
  }
  return commands.join('');
}

/**
 * Returns a line through `cells`, such as the solution, in cell units. `hairline` is the thinnest
 * width that the medium shows clearly; in a dense maze the line widens to it, up to a whole cell.
 */
export function drawCellLine(cells: CellCoordinate[], color: string, hairline: number): SvgPath[] {
  const d = buildCellLineData(cells);
  const width = clamp(hairline, LINE_WIDTH, 1);
  return [strokePath(d, mazeColors.casing, CASING_WIDTH), strokePath(d, color, width)];
}
