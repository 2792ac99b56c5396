import type { Bitmap } from './bitmap';
import { getPixelCoordinate, writeRun } from './bitmap';
import type { Point } from './types';

/**
 * Returns `bitmap` with every pixel set that one of `lines` passes through. A part beyond the canvas
 * is drawn along the canvas edge, so a loop that leaves the canvas stays closed.
 */
export function copyWithHairlines(bitmap: Bitmap, lines: Point[][]): Bitmap {
  const copy = bitmap.slice();
  lines.forEach(line => drawHairline(copy, line));
  return copy;
}

function drawHairline(bitmap: Bitmap, points: Point[]): void {
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    if (from.y <= to.y) drawSegment(bitmap, from, to);
    else drawSegment(bitmap, to, from);
  }
}

function drawSegment(bitmap: Bitmap, top: Point, bottom: Point): void {
  const lastRow = getPixelCoordinate(bottom.y);
  const slope = top.y === bottom.y ? 0 : (bottom.x - top.x) / (bottom.y - top.y);
  let entryCol = getPixelCoordinate(top.x);
  for (let row = getPixelCoordinate(top.y); row <= lastRow; row++) {
    const exitX = row === lastRow ? bottom.x : top.x + (row + 1 - top.y) * slope;
    const exitCol = getPixelCoordinate(exitX);
    if (entryCol <= exitCol) writeRun(bitmap, row, entryCol, exitCol + 1, true);
    else writeRun(bitmap, row, exitCol, entryCol + 1, true);
    entryCol = exitCol;
  }
}
