import type { Point } from '@domain/geometry/types';
import { parseWallData } from '@tests/support/parseWallData';

import type { AppPage } from './AppPage';

/** The unit edges of the maze on screen. */
export async function readWallEdges(app: AppPage) {
  const [inner, outline] = (await app.readPathData('maze-walls')).map(parseWallData);
  return { inner, outline, all: new Set([...inner, ...outline]) };
}

/** The cell corner at which each wall edge starts, in cell units. */
export function toCorners(edges: string[]): Point[] {
  return edges.map(edge => {
    const [x, y] = edge.slice(1).split(',').map(Number);
    return { x, y };
  });
}

/** The centres of the cells that hold the markers, in cell units. */
export function readMarkerCenters(app: AppPage) {
  return app.getLayer('maze-markers').evaluate(svg => {
    const readCenter = (fill: string) => {
      const selector = `path[fill="${fill}"]:not([fill-opacity])`;
      const { x, y, width, height } = svg.querySelector<SVGPathElement>(selector)!.getBBox();
      return { x: Math.floor(x + width / 2) + 0.5, y: Math.floor(y + height / 2) + 0.5 };
    };
    return { start: readCenter('#047857'), goal: readCenter('#F59E0B') };
  });
}

/** The centre of each cell on the solution line, in order. */
export function readSolutionCenters(app: AppPage) {
  return app
    .getLayer('maze-solution')
    .locator('path')
    .last()
    .evaluate((path: SVGPathElement) =>
      Array.from({ length: Math.round(path.getTotalLength()) + 1 }, (_, distance) => {
        const { x, y } = path.getPointAtLength(distance);
        return { x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 };
      })
    );
}
