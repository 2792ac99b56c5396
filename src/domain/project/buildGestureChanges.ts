import { ERASER_WIDTH, PEN_WIDTH } from '@config/strokeWidths';
import type { Point, Rect } from '@domain/geometry/types';
import { simplifyPoints } from '@domain/shape/simplifyPoints';
import type { Stroke } from '@domain/shape/types';

import type { Drawing } from './drawing';

/** What a one-finger gesture on the canvas does. */
export type CanvasTool =
  | { kind: 'pen' }
  | { kind: 'brush'; width: number }
  | { kind: 'eraser' }
  | { kind: 'rect' }
  | { kind: 'lasso' };

/** How far a stored line may deviate from the gesture, in screen points. */
const SIMPLIFY_TOLERANCE = 0.35;
/** A selection narrower than this, in canvas units, is a slip and keeps the previous selection. */
const MIN_SELECTION_SIDE = 10;

export function buildRectBetween(first: Point, second: Point): Rect {
  'worklet';
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(first.x - second.x),
    h: Math.abs(first.y - second.y),
  };
}

/**
 * Returns the edit that a finished gesture makes, or null when it makes none. `scale` is the zoom
 * of the canvas, in screen points per canvas unit.
 */
export function buildGestureChanges(
  strokes: Stroke[],
  tool: CanvasTool,
  gesturePoints: Point[],
  scale: number
): Partial<Drawing> | null {
  const points = simplifyPoints(gesturePoints, SIMPLIFY_TOLERANCE / scale);
  const appendStroke = (style: Partial<Stroke>): Partial<Drawing> => ({
    strokes: [...strokes, { points, width: PEN_WIDTH, erase: false, isBrush: false, ...style }],
  });

  switch (tool.kind) {
    case 'pen':
      return appendStroke({});
    case 'brush':
      return appendStroke({ width: tool.width, isBrush: true });
    case 'eraser':
      return strokes.length > 0 ? appendStroke({ width: ERASER_WIDTH, erase: true }) : null;
    case 'rect': {
      const areaRect = buildRectBetween(points[0], points[points.length - 1]);
      return Math.min(areaRect.w, areaRect.h) >= MIN_SELECTION_SIDE ? { areaRect } : null;
    }
    case 'lasso':
      return points.length >= 3 ? { lassoPoints: points } : null;
  }
}
