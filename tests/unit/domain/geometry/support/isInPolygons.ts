import type { Point } from '@domain/geometry/types';

/** Applies the even-odd rule. */
export function isInPolygons(polygons: Point[][], { x, y }: Point): boolean {
  const crossedEdges = polygons.flatMap(polygon =>
    polygon.filter((from, index) => {
      const to = polygon[(index + 1) % polygon.length];
      return (
        from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)
      );
    })
  );
  return crossedEdges.length % 2 === 1;
}
