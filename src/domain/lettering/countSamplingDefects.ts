import { CANVAS_SIZE } from '@config/limits';
import { labelComponents } from '@domain/geometry/components';
import type { Region } from '@domain/geometry/region';
import { sampleCells } from '@domain/shape/cellGrid';
import { fillStrokes } from '@domain/shape/fillStrokes';
import { MIN_COMPONENT_CELL_COUNT } from '@domain/shape/findCellComponents';
import type { Stroke } from '@domain/shape/types';

/**
 * Counts what `strokes` lose as cells: components that merge, split or get too few cells to be
 * connected, and holes that close or appear.
 */
export function countSamplingDefects(strokes: Stroke[], cellSize: number): number {
  const pixels = fillStrokes(strokes).inside;
  const cells = sampleCells(cellSize, y => pixels[Math.floor(y)]);
  return (
    Math.abs(countComponents(pixels) - countComponents(cells)) +
    Math.abs(countHoles(pixels) - countHoles(cells))
  );
}

function countComponents(region: Region): number {
  return labelComponents(region, 4).areas.filter(area => area >= MIN_COMPONENT_CELL_COUNT).length;
}

function countHoles(region: Region): number {
  // The padding joins everything around the region into one component.
  const complement = [[], ...region, []].map(runs => [-1, ...runs, CANVAS_SIZE + 1]);
  return labelComponents(complement, 4).areas.length - 1;
}
