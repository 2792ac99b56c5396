import { PEN_WIDTH } from '@config/strokeWidths';
import type { Point } from '@domain/geometry/types';
import { simplifyPoints } from '@domain/shape/simplifyPoints';
import type { Stroke } from '@domain/shape/types';

/** Maximum deviation from the polygon, in canvas units. */
const STROKE_TOLERANCE = 0.2;

/** Returns a pen stroke around `polygon` that ends where it starts. */
export function buildClosedStroke(polygon: Point[]): Stroke {
  const points = simplifyPoints([...polygon, polygon[0]], STROKE_TOLERANCE);
  return { points, width: PEN_WIDTH, erase: false, isBrush: false };
}
