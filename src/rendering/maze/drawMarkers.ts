import type { Point } from '@domain/geometry/types';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { MazeResult } from '@domain/maze/types';
import { buildCircleData, buildStarData } from '@rendering/svg/pathData';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { mazeColors } from './mazeColors';

export type MarkerKind = 'start' | 'goal';

// Shares of the symbol's size, which is one cell in a maze.
const DISC_RADIUS = 0.36;
const STAR_RADIUS = 0.44;
const CASING_WIDTH = 0.12;
const STAR_EDGE_WIDTH = 0.06;

// Shares of the ring's diameter.
const RING_WIDTH = 0.07;
const RING_CASING_WIDTH = 0.13;
const RING_DASH_LENGTH = Math.PI / 20;

const RING_FILL_OPACITY = 0.16;
const RING_CASING_OPACITY = 0.6;

/** In cells. A narrower ring would run along the walls of the marker's own cell. */
const MIN_RING_DIAMETER = 1.5;
/** In cells. In a wider ring the symbol is too small to read, so dashes tell the goal's ring apart. */
const MAX_SOLID_RING_DIAMETER = 4;

/** Returns the start disc or the goal star, filling a square of side `size`. */
export function drawMarkerSymbol(kind: MarkerKind, center: Point, size: number): SvgPath[] {
  if (kind === 'start') {
    const d = buildCircleData(center, DISC_RADIUS * size);
    return [strokePath(d, mazeColors.casing, CASING_WIDTH * size), { d, fill: mazeColors.start }];
  }
  const d = buildStarData(center, STAR_RADIUS * size);
  return [
    strokePath(d, mazeColors.casing, CASING_WIDTH * size),
    { ...strokePath(d, mazeColors.goalEdge, STAR_EDGE_WIDTH * size), fill: mazeColors.goal },
  ];
}

/** The ring is translucent, so passages show through it. */
function drawMarkerRing(kind: MarkerKind, center: Point, diameter: number): SvgPath[] {
  const d = buildCircleData(center, diameter / 2);
  const casing = strokePath(d, mazeColors.casing, RING_CASING_WIDTH * diameter);
  const color = kind === 'start' ? mazeColors.start : mazeColors.goalEdge;
  const ring = strokePath(d, color, RING_WIDTH * diameter);
  if (kind === 'goal' && diameter > MAX_SOLID_RING_DIAMETER) {
    ring.strokeDasharray = `${RING_DASH_LENGTH * diameter} ${RING_DASH_LENGTH * diameter}`;
  }
  return [
    { ...casing, strokeOpacity: RING_CASING_OPACITY },
    { ...ring, fill: mazeColors[kind], fillOpacity: RING_FILL_OPACITY },
  ];
}

/** Returns one marker in cell units. A cell as wide as `ringDiameter` needs no ring to be found. */
export function drawMarker(kind: MarkerKind, center: Point, ringDiameter: number): SvgPath[] {
  const symbol = drawMarkerSymbol(kind, center, 1);
  if (ringDiameter <= 1) return symbol;
  return [...drawMarkerRing(kind, center, Math.max(ringDiameter, MIN_RING_DIAMETER)), ...symbol];
}

/** Returns both markers. `ringDiameter` is in cell units: 24 pt on screen, 4 mm on paper. */
export function drawMarkers(maze: MazeResult, ringDiameter: number): SvgPath[] {
  return [
    ...drawMarker('start', getCellCenter(maze.start), ringDiameter),
    ...drawMarker('goal', getCellCenter(maze.goal), ringDiameter),
  ];
}
