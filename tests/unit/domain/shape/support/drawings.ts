import { BRUSH_WIDTHS, ERASER_WIDTH, PEN_WIDTH } from '@config/strokeWidths';
import type { Point } from '@domain/geometry/types';
import type { Area, Stroke } from '@domain/shape/types';

export const WHOLE_AREA: Area = {
  areaMode: 'whole',
  areaRect: null,
  lassoPoints: null,
  shouldConnectComponents: false,
};

export const CONNECTED_AREA: Area = { ...WHOLE_AREA, shouldConnectComponents: true };

export function createRectArea(x: number, y: number, w: number, h: number): Area {
  return { ...WHOLE_AREA, areaMode: 'rect', areaRect: { x, y, w, h } };
}

export function createLassoArea(lassoPoints: Point[]): Area {
  return { ...WHOLE_AREA, areaMode: 'lasso', lassoPoints };
}

/** Parses the format of an SVG `points` attribute: `'x,y x,y'`. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

export function createPenStroke(points: Point[] | string, width: number = PEN_WIDTH): Stroke {
  const parsedPoints = typeof points === 'string' ? parsePoints(points) : points;
  return { points: parsedPoints, width, erase: false, isBrush: false };
}

export function createBrushStroke(
  points: Point[] | string,
  width: number = BRUSH_WIDTHS.medium
): Stroke {
  return { ...createPenStroke(points, width), isBrush: true };
}

export function createEraserStroke(points: Point[] | string): Stroke {
  return { ...createPenStroke(points, ERASER_WIDTH), erase: true };
}

export function createBox(x: number, y: number, w: number, h: number = w): Stroke {
  return createPenStroke(`${x},${y} ${x + w},${y} ${x + w},${y + h} ${x},${y + h} ${x},${y}`);
}

/** Samples `getPoint` from angle 0 to 2π, rounded to one decimal like a stored stroke. */
export function sampleCurve(pointCount: number, getPoint: (angle: number) => Point): Point[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = getPoint((2 * Math.PI * index) / (pointCount - 1));
    return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
  });
}

export function createCircle(centerX: number, centerY: number, radius: number): Stroke {
  return createPenStroke(
    sampleCurve(65, angle => ({
      x: centerX + radius * Math.cos(angle),
      y: centerY + radius * Math.sin(angle),
    }))
  );
}

const HEART_POINTS = sampleCurve(121, angle => ({
  x: 500 + 416 * Math.sin(angle) ** 3,
  y:
    440 -
    338 * Math.cos(angle) +
    130 * Math.cos(2 * angle) +
    52 * Math.cos(3 * angle) +
    26 * Math.cos(4 * angle),
}));

/** The two halves neither meet at the notch nor at the tip. */
export const TWO_STROKE_HEART = [
  createPenStroke(HEART_POINTS.slice(5, 55)),
  createPenStroke(HEART_POINTS.slice(63, 119)),
];

export const DONUT = [createCircle(500, 500, 400), createCircle(500, 500, 150)];

export const PENTAGRAM = [createPenStroke('500,80 760,880 80,385 920,385 240,880 500,80')];

/** A body with an eye, and a tail that touches the body at one point. */
export const FISH = [
  createCircle(400, 500, 280),
  createPenStroke('680,500 920,320 920,680 680,500'),
  createCircle(280, 430, 40),
];

export const BRUSH_EMMA = [
  '200,350 70,355 65,650 205,648',
  '68,500 180,497',
  '285,650 295,350 370,550 445,352 455,650',
  '535,650 545,352 620,550 695,350 705,648',
  '785,650 860,350 940,652',
  '815,550 910,548',
].map(points => createBrushStroke(points));
