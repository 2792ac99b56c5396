import type { Point } from '@domain/geometry/types';
import type { MazeResult } from '@domain/maze/types';
import { buildCircleData, buildStarData } from '@rendering/svg/pathData';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { getCellCenter } from './getCellCenter';
import { mazeColors } from './mazeColors';

export type MarkerKind = 'start' | 'goal';

// Shares of the symbol's size, which is one cell in a maze.
const DISC_RADIUS = 0.36;
const STAR_RADIUS = 0.5;
const CASING_WIDTH = 0.16;
const STAR_EDGE_WIDTH = 0.06;

// Shares of the ring's diameter.
const RING_WIDTH = 0.07;
const RING_DASH_LENGTH = Math.PI / 20;

const RING_FILL_OPACITY = 0.16;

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

/** The ring is translucent, so passages show through it. The goal's is dashed, for greyscale. */
function drawMarkerRing(kind: MarkerKind, center: Point, diameter: number): SvgPath[] {
  const d = buildCircleData(center, diameter / 2);
  const width = RING_WIDTH * diameter;
  const casing = { ...strokePath(d, mazeColors.casing, 1.8 * width), strokeOpacity: 0.6 };
  const tint = { fill: mazeColors[kind], fillOpacity: RING_FILL_OPACITY };
  if (kind === 'start') return [casing, { ...strokePath(d, mazeColors.start, width), ...tint }];

  const dashLength = RING_DASH_LENGTH * diameter;
  const strokeDasharray = `${dashLength} ${dashLength}`;
  return [casing, { ...strokePath(d, mazeColors.goalEdge, width), ...tint, strokeDasharray }];
}

/** Returns one marker in cell units. A cell as wide as `ringDiameter` needs no ring to be found. */
export function drawMarker(kind: MarkerKind, center: Point, ringDiameter: number): SvgPath[] {
  const ring = ringDiameter > 1 ? drawMarkerRing(kind, center, Math.max(ringDiameter, 1.5)) : [];
  return [...ring, ...drawMarkerSymbol(kind, center, 1)];
}

/** Returns both markers. `ringDiameter` is in cell units: 24 pt on screen, 4 mm on paper. */
export function drawMarkers(maze: MazeResult, ringDiameter: number): SvgPath[] {
  return [
    ...drawMarker('start', getCellCenter(maze.start), ringDiameter),
    ...drawMarker('goal', getCellCenter(maze.goal), ringDiameter),
  ];
}
