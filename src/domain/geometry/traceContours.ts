import type { Region } from './region';
import type { Point } from './types';

/** The left or right side of a run, linked to the sides that continue its contour. */
type RunSide = Point & { isStart: boolean; next: RunSide | null };

/**
 * Returns the outlines of `region` and of its holes, as polygons through the midpoints of the run
 * sides. It visits only those sides, whereas marching squares visits every pixel of the canvas.
 */
export function traceContours(region: Region): Point[][] {
  const rows = region.map((runs, row) =>
    runs.map((x, index): RunSide => ({ x, y: row + 0.5, isStart: index % 2 === 0, next: null }))
  );
  for (let row = 0; row <= rows.length; row++) linkRows(rows[row - 1] ?? [], rows[row] ?? []);

  const contours: Point[][] = [];
  for (const sides of rows) {
    for (const side of sides) {
      if (side.next) contours.push(unlinkContour(side));
    }
  }
  return contours;
}

/**
 * Links the sides that meet on the line between two rows. In the order of `x` they form pairs.
 * A contour runs down along run starts and up along run ends.
 */
function linkRows(upper: RunSide[], lower: RunSide[]): void {
  let upperIndex = 0;
  let lowerIndex = 0;
  let unpaired: RunSide | null = null;
  while (upperIndex < upper.length || lowerIndex < lower.length) {
    const isUpper = (upper[upperIndex]?.x ?? Infinity) <= (lower[lowerIndex]?.x ?? Infinity);
    const side = isUpper ? upper[upperIndex++] : lower[lowerIndex++];
    if (unpaired) {
      const isArriving = side.isStart === isUpper;
      if (isArriving) side.next = unpaired;
      else unpaired.next = side;
      unpaired = null;
    } else {
      unpaired = side;
    }
  }
}

function unlinkContour(firstSide: RunSide): Point[] {
  const contour: Point[] = [];
  let side = firstSide;
  while (side.next) {
    const { x, y, next } = side;
    contour.push({ x, y });
    side.next = null;
    side = next;
  }
  return contour;
}
