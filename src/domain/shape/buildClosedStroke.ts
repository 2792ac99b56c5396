import { PEN_WIDTH } from '@config/strokeWidths';
import type { Point } from '@domain/geometry/types';

import { simplifyPoints } from './simplifyPoints';
import type { Stroke } from './types';

/** In canvas units. Keeps the curves of the smallest letters. */
const DEFAULT_TOLERANCE = 0.2;

/** Returns a pen stroke that ends where it starts and stays within `tolerance` of `polygon`. */
export function buildClosedStroke(polygon: Point[], tolerance = DEFAULT_TOLERANCE): Stroke {
  const points = simplifyPoints([...polygon, polygon[0]], tolerance);
  return { points, width: PEN_WIDTH, erase: false, isBrush: false };
}
