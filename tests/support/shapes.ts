import { PEN_WIDTH } from '@config/strokeWidths';
import type { Point } from '@domain/geometry/types';
import type { Stroke } from '@domain/shape/types';

function sampleCurve(getPoint: (angle: number) => Point, segmentCount = 48): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = getPoint((2 * Math.PI * index) / segmentCount);
    return { x: Math.round(x), y: Math.round(y) };
  });
}

/** A closed heart that fills most of the canvas, starting at the notch. */
export const HEART_POINTS = sampleCurve(angle => ({
  x: 500 + 26 * 16 * Math.sin(angle) ** 3,
  y:
    440 -
    26 *
      (13 * Math.cos(angle) -
        5 * Math.cos(2 * angle) -
        2 * Math.cos(3 * angle) -
        Math.cos(4 * angle)),
}));

export function buildCirclePoints(x: number, y: number, radius: number): Point[] {
  return sampleCurve(
    angle => ({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) }),
    32
  );
}

export function buildRectPoints(x: number, y: number, width: number, height: number): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y },
  ];
}

export function buildPenStroke(points: Point[]): Stroke {
  return { points, width: PEN_WIDTH, erase: false, isBrush: false };
}
