import { getCellCenter } from '@domain/maze/getCellCenter';
import type { MazeResult } from '@domain/maze/types';
import { mazeColors } from '@rendering/maze/mazeColors';
import { buildCircleData } from '@rendering/svg/pathData';
import type { SvgPath } from '@rendering/svg/SvgPath';

// In mm.
const RING_DIAMETER = 6.5;
const HALO_DIAMETER = 8;

/** Below this cell size, in mm, the walls merge into a grey in which a ring alone is lost. */
const MAX_HALO_CELL_SIZE = 1.5;
const HALO_OPACITY = 0.55;

/** Returns the diameter of a marker's ring, in cell units. */
export function getRingDiameter(cellSizeMm: number): number {
  return RING_DIAMETER / cellSizeMm;
}

/** A halo lightens the walls around a marker, and leaves them visible. */
export function drawHalos({ start, goal }: MazeResult, cellSizeMm: number): SvgPath[] {
  if (cellSizeMm > MAX_HALO_CELL_SIZE) return [];
  return [start, goal].map(cell => ({
    d: buildCircleData(getCellCenter(cell), HALO_DIAMETER / 2 / cellSizeMm),
    fill: mazeColors.casing,
    fillOpacity: HALO_OPACITY,
  }));
}
