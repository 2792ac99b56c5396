import { getPolygonBounds } from '@domain/geometry/getPolygonBounds';
import type { Point } from '@domain/geometry/types';

/** In ems: about one cell. The font's gap of a single cell is hard to see in a maze. */
const ACCENT_RISE = 0.05;

/** Moves up the dots and accents of a letter: the polygons that lie above its tallest one. */
export function raiseAccents(polygons: Point[][]): Point[][] {
  const body = polygons
    .map(polygon => getPolygonBounds([polygon]))
    .reduce((tallest, bounds) => (bounds.h > tallest.h ? bounds : tallest));
  return polygons.map(polygon =>
    polygon.every(({ y }) => y < body.y)
      ? polygon.map(({ x, y }) => ({ x, y: y - ACCENT_RISE }))
      : polygon
  );
}
