import { traceFilledPath } from '@domain/geometry/traceFilledPath';
import { buildClosedStroke } from '@domain/shape/buildClosedStroke';
import type { Stroke } from '@domain/shape/types';

import { SILHOUETTES } from './silhouettes';

export type StarterShapeId = keyof typeof SILHOUETTES;

export const STARTER_SHAPE_IDS = Object.keys(SILHOUETTES) as StarterShapeId[];

/** Returns SVG path data in canvas units, to be filled with the non-zero rule. */
export function getStarterShapePath(id: StarterShapeId): string {
  return SILHOUETTES[id].join('');
}

export function buildStarterShapeStrokes(id: StarterShapeId): Stroke[] {
  return traceFilledPath(getStarterShapePath(id)).map(polygon => buildClosedStroke(polygon));
}
