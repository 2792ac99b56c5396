import { CANVAS_SIZE } from '@config/limits';
import { clamp } from '@domain/geometry/clamp';
import { simplifyPolyline } from '@domain/geometry/simplifyPolyline';
import type { Point } from '@domain/geometry/types';

/** Stored coordinates have one decimal: smooth when zoomed in, and short in JSON. */
const STEPS_PER_UNIT = 10;

/**
 * Prepares the points of a gesture for storage: clamps them to the canvas, rounds them, and removes
 * those within `tolerance` canvas units of the result. A tap yields one point.
 */
export function simplifyPoints(points: Point[], tolerance: number): Point[] {
  const storablePoints = points
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))
    .map(({ x, y }) => ({ x: roundCoordinate(x), y: roundCoordinate(y) }));
  return simplifyPolyline(storablePoints, tolerance).filter(
    ({ x, y }, index, all) => index === 0 || x !== all[index - 1].x || y !== all[index - 1].y
  );
}

function roundCoordinate(coordinate: number): number {
  return Math.round(clamp(coordinate, 0, CANVAS_SIZE) * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}
