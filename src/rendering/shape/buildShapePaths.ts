import type { Region } from '@domain/geometry/region';
import { subtractRegion } from '@domain/geometry/region';
import { simplifyPolyline } from '@domain/geometry/simplifyPolyline';
import { traceContours } from '@domain/geometry/traceContours';
import type { Point } from '@domain/geometry/types';
import type { ShapeFill } from '@domain/shape/fillStrokes';
import type { CellLayout } from '@domain/shape/layOutCells';

import { findDroppedPixels } from './findDroppedPixels';

/** Maximum deviation of an outline in canvas units. Below this, pixel steps remain visible. */
const OUTLINE_TOLERANCE = 0.8;

/** SVG path data in canvas units. A path with nothing to draw is the empty string. */
export type ShapePaths = {
  /** The inside without `droppedPath`. Fill it with the even-odd rule. */
  keptPath: string;
  /** The parts of the inside that the maze leaves out. Fill it with the even-odd rule. */
  droppedPath: string;
  /** The corridor cells, to be filled. */
  corridorPath: string;
  /** The pen lines, to be stroked with round caps so that a tap shows as a dot. */
  linePath: string;
  /** The joins, to be stroked dotted. */
  joinPath: string;
};

export function buildShapePaths(fill: ShapeFill, layout: CellLayout, cellSize: number): ShapePaths {
  const droppedPixels = findDroppedPixels(fill.inside, layout, cellSize);
  return {
    keptPath: buildOutlinePath(subtractRegion(fill.inside, droppedPixels)),
    droppedPath: buildOutlinePath(droppedPixels),
    corridorPath: buildCellPath(layout.regions.corridor, cellSize),
    linePath: fill.penLines.map(buildPolylinePath).join(''),
    joinPath: fill.joins.map(buildPolylinePath).join(''),
  };
}

function buildOutlinePath(pixels: Region): string {
  return traceContours(pixels)
    .map(contour => `${buildPolylinePath(simplifyPolyline(contour, OUTLINE_TOLERANCE))}Z`)
    .join('');
}

function buildCellPath(cells: Region, cellSize: number): string {
  let path = '';
  cells.forEach((runs, row) => {
    for (let index = 0; index < runs.length; index += 2) {
      const width = (runs[index + 1] - runs[index]) * cellSize;
      path += `M${runs[index] * cellSize} ${row * cellSize}h${width}v${cellSize}h${-width}Z`;
    }
  });
  return path;
}

/** A single point becomes a segment of length 0, since a lone move draws nothing. */
function buildPolylinePath(points: Point[]): string {
  const vertices = points.length === 1 ? [points[0], points[0]] : points;
  return `M${vertices.map(formatPoint).join('L')}`;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}
