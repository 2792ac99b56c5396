import { fillPolygons } from './fillPolygons';
import { flattenPath } from './flattenPath';
import { getPolygonBounds } from './getPolygonBounds';
import { simplifyPolyline } from './simplifyPolyline';
import { traceContours } from './traceContours';
import { transformPolygons } from './transformPolygons';
import type { Point } from './types';

/** Maximum deviation of an outline, in the path's units. */
const OUTLINE_TOLERANCE = 0.5;

/**
 * Returns the outlines of the area that SVG path data fills, holes included. Overlapping subpaths
 * become one outline: pen lines that cross would fill every hole that they touch.
 */
export function traceFilledPath(pathData: string): Point[][] {
  const polygons = flattenPath(pathData);
  if (polygons.length === 0) return [];

  const { y: top, h: height } = getPolygonBounds(polygons);
  const region = fillPolygons(transformPolygons(polygons, 1, { x: 0, y: -top }), Math.ceil(height));
  const outlines = traceContours(region).map(contour =>
    simplifyPolyline(contour, OUTLINE_TOLERANCE)
  );
  return transformPolygons(outlines, 1, { x: 0, y: top });
}
