import { CANVAS_SIZE } from '@config/limits';
import { measureSignedArea } from '@domain/geometry/measureSignedArea';
import type { Region } from '@domain/geometry/region';
import { traceContours } from '@domain/geometry/traceContours';
import type { Point, Size } from '@domain/geometry/types';
import { buildClosedStroke } from '@domain/shape/buildClosedStroke';
import type { Stroke } from '@domain/shape/types';

import { smoothContour } from './smoothContour';

/** The smallest contour that is kept, in square pixels. */
const MIN_CONTOUR_AREA = 30;

/** A contour smaller than this share of the largest one is a highlight, and is filled. */
const MIN_CONTOUR_RATIO = 0.012;

/** How far a stroke may deviate from the contour, in canvas units. */
const SIMPLIFY_TOLERANCE = 2;

function removeSmallContours(contours: Point[][]): Point[][] {
  const areas = contours.map(contour => Math.abs(measureSignedArea(contour)));
  const minArea = Math.max(MIN_CONTOUR_AREA, MIN_CONTOUR_RATIO * Math.max(...areas));
  return contours.filter((_, index) => areas[index] >= minArea);
}

function mapToCanvas(points: Point[], { width, height }: Size): Point[] {
  const scale = CANVAS_SIZE / Math.max(width, height);
  return points.map(({ x, y }) => ({
    x: CANVAS_SIZE / 2 + (x - width / 2) * scale,
    y: CANVAS_SIZE / 2 + (y - height / 2) * scale,
  }));
}

/** Returns one closed pen stroke for each outline and each hole of `subject`, in canvas units. */
export function buildOutlineStrokes(subject: Region, imageSize: Size): Stroke[] {
  return removeSmallContours(traceContours(subject))
    .map(contour => mapToCanvas(smoothContour(contour), imageSize))
    .map(polygon => buildClosedStroke(polygon, SIMPLIFY_TOLERANCE));
}
