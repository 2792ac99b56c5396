import { appendRun, type Region } from './region';
import type { Point } from './types';

/** A point where an edge crosses the centre line of a row, downward (1) or upward (-1). */
type Crossing = { x: number; direction: number };

/**
 * Returns the inside of `polygons` by the non-zero winding rule, on the centre line of each row
 * from 0 to `rowCount`. The runs start and end at the exact, fractional crossings.
 */
export function fillPolygons(polygons: Point[][], rowCount: number): Region {
  const crossingsByRow = Array.from({ length: rowCount }, (): Crossing[] => []);
  polygons.forEach(polygon => addCrossings(crossingsByRow, polygon));
  return crossingsByRow.map(crossings => {
    const runs: number[] = [];
    let winding = 0;
    let start = 0;
    for (const { x, direction } of crossings.sort((a, b) => a.x - b.x)) {
      if (winding === 0) start = x;
      winding += direction;
      if (winding === 0) appendRun(runs, start, x);
    }
    return runs;
  });
}

function addCrossings(crossingsByRow: Crossing[][], polygon: Point[]): void {
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const direction = from.y < to.y ? 1 : -1;
    // Interpolating from the top gives an edge and its reverse the same rounding, so they cancel.
    const [top, bottom] = direction === 1 ? [from, to] : [to, from];
    const endRow = Math.min(Math.ceil(bottom.y - 0.5), crossingsByRow.length);
    for (let row = Math.max(Math.ceil(top.y - 0.5), 0); row < endRow; row++) {
      const fraction = (row + 0.5 - top.y) / (bottom.y - top.y);
      crossingsByRow[row].push({ x: top.x + (bottom.x - top.x) * fraction, direction });
    }
  });
}
