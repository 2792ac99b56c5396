import { colord } from 'colord';

import { getCellCenter } from '@domain/maze/getCellCenter';
import type { CellCoordinate } from '@domain/maze/types';
import { getPathEnd } from '@domain/play/path';
import { buildCellLineData, drawCellLine } from '@rendering/maze/drawCellLine';
import { mazeColors } from '@rendering/maze/mazeColors';
import { buildCircleData } from '@rendering/svg/pathData';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

const LINE_COLOR_ON_DARK = '#A78BFA';

// Each is the larger of a size in cells and a size in points, so it shows at any zoom.
const DOT_RADIUS = { cells: 0.32, points: 4 };
const HALO_RADIUS = { cells: 0.78, points: 14 };
const DETOUR_WIDTH = { cells: 0.26, points: 2 };

/** In points. */
const HAIRLINE_WIDTH = 2;
/** Share of the dot's radius. */
const DOT_CASING_RATIO = 0.7;
const HALO_OPACITY = 0.24;

/** Steps per path. Shorter sections make a move cheaper to draw, and add more elements. */
const SECTION_STEP_COUNT = 400;

function toCellUnits({ cells, points }: { cells: number; points: number }, scale: number): number {
  return Math.max(cells, points / scale);
}

export function getPlayerLineColor(backgroundColor: string): string {
  return colord(backgroundColor).isDark() ? LINE_COLOR_ON_DARK : mazeColors.playerLine;
}

/**
 * Returns the player's line and the dot at its end, in cell units. The cells of `detour` are dotted
 * in the solution's colour, as the way back to it. `scale` is in points per cell.
 */
export function drawPlayerLine(
  path: CellCoordinate[],
  detour: CellCoordinate[],
  color: string,
  scale: number
): SvgPath[] {
  const end = getCellCenter(getPathEnd(path));
  const dotRadius = toCellUnits(DOT_RADIUS, scale);
  const dotData = buildCircleData(end, dotRadius);
  const haloData = buildCircleData(end, toCellUnits(HALO_RADIUS, scale));

  return [
    ...drawLineInSections(path, color, HAIRLINE_WIDTH / scale),
    ...drawDetour(detour, scale),
    { d: haloData, fill: color, fillOpacity: HALO_OPACITY },
    strokePath(dotData, mazeColors.casing, DOT_CASING_RATIO * dotRadius),
    { d: dotData, fill: color },
  ];
}

/** A move changes only the last section, and the renderer skips the sections that are off screen. */
function drawLineInSections(path: CellCoordinate[], color: string, hairline: number): SvgPath[] {
  const sectionCount = Math.max(Math.ceil((path.length - 1) / SECTION_STEP_COUNT), 1);
  const sections = Array.from({ length: sectionCount }, (_, index) => {
    const start = index * SECTION_STEP_COUNT;
    return drawCellLine(path.slice(start, start + SECTION_STEP_COUNT + 1), color, hairline);
  });
  return [...sections.map(([casing]) => casing), ...sections.map(([, line]) => line)];
}

function drawDetour(detour: CellCoordinate[], scale: number): SvgPath[] {
  if (detour.length === 0) return [];
  const width = toCellUnits(DETOUR_WIDTH, scale);
  const line = strokePath(buildCellLineData(detour), mazeColors.solution, width);
  return [{ ...line, strokeDasharray: `${width / 2} ${1.5 * width}` }];
}
