import { CANVAS_SIZE } from '@config/limits';

import type { Bitmap } from './bitmap';
import { isBoxUniform, writeRun } from './bitmap';
import { getDistance } from './distance';
import type { Point } from './types';

const LEFT = -1;
const RIGHT = 1;

/**
 * Sets or clears the pixels whose centre is within `width / 2` of the polyline `points`.
 *
 * A chain of segments that never turns upward covers one run per row. Tracing the two sides of
 * each such chain costs far less than filling a capsule per segment, since capsules mostly overlap.
 */
export function drawWideLine(bitmap: Bitmap, points: Point[], width: number, isSet: boolean): void {
  const radius = width / 2;
  for (const chain of splitIntoDownwardChains(points)) {
    if (isAlreadyDrawn(bitmap, chain, radius, isSet)) continue;
    const firstRow = getRowAtOrBelow(chain[0].y - radius);
    const rowCount = getRowAtOrBelow(chain[chain.length - 1].y + radius) - firstRow;
    const leftExtents = traceSide(chain, radius, LEFT, firstRow, rowCount);
    const rightExtents = traceSide(chain, radius, RIGHT, firstRow, rowCount);
    for (let index = 0; index < rowCount; index++) {
      const start = Math.round(-leftExtents[index]);
      writeRun(bitmap, firstRow + index, start, Math.round(rightExtents[index]), isSet);
    }
  }
}

/** A scribble mostly passes over its own area, which is cheaper to test than to draw again. */
function isAlreadyDrawn(bitmap: Bitmap, chain: Point[], radius: number, isSet: boolean): boolean {
  const left = chain.reduce((min, { x }) => Math.min(min, x), Infinity);
  const right = chain.reduce((max, { x }) => Math.max(max, x), -Infinity);
  const topLeft = { x: left - radius, y: chain[0].y - radius };
  const bottomRight = { x: right + radius, y: chain[chain.length - 1].y + radius };
  return isBoxUniform(bitmap, topLeft, bottomRight, isSet);
}

/** Splits `points` wherever the vertical direction changes, and orders each part by `y`. */
function splitIntoDownwardChains(points: Point[]): Point[][] {
  const chains: Point[][] = [];
  let startIndex = 0;
  for (let index = 0; index < points.length; index++) {
    const chainHeight = points[index].y - points[startIndex].y;
    const isLast = index === points.length - 1;
    if (isLast || chainHeight * (points[index + 1].y - points[index].y) < 0) {
      const chain = points.slice(startIndex, index + 1);
      chains.push(chainHeight < 0 ? chain.reverse() : chain);
      startIndex = index;
    }
  }
  return chains;
}

/**
 * Returns the maximum of `side * x` over the widened chain, for each row from `firstRow`. The side
 * consists of the segments, shifted along their normals, and of arcs around the points.
 */
function traceSide(
  chain: Point[],
  radius: number,
  side: number,
  firstRow: number,
  rowCount: number
): number[] {
  const extents = new Array<number>(rowCount).fill(-Infinity);

  const traceArc = ({ x, y }: Point, topOffset: number, bottomOffset: number): void => {
    const endRow = getRowAtOrBelow(y + bottomOffset);
    for (let row = getRowAtOrBelow(y + topOffset); row < endRow; row++) {
      const dy = row + 0.5 - y;
      const extent = side * x + Math.sqrt(Math.max(0, radius * radius - dy * dy));
      if (extent > extents[row - firstRow]) extents[row - firstRow] = extent;
    }
  };

  let previousOffsetY = -radius;
  for (let index = 1; index < chain.length; index++) {
    const top = chain[index - 1];
    const bottom = chain[index];
    const length = getDistance(top, bottom);
    if (length === 0) continue;

    const offsetX = (side * radius * (bottom.y - top.y)) / length;
    const offsetY = (side * radius * (top.x - bottom.x)) / length;
    traceArc(top, previousOffsetY, offsetY);
    previousOffsetY = offsetY;

    const slope = (bottom.x - top.x) / (bottom.y - top.y);
    const endRow = getRowAtOrBelow(bottom.y + offsetY);
    for (let row = getRowAtOrBelow(top.y + offsetY); row < endRow; row++) {
      const extent = side * (top.x + offsetX + (row + 0.5 - top.y - offsetY) * slope);
      if (extent > extents[row - firstRow]) extents[row - firstRow] = extent;
    }
  }
  traceArc(chain[chain.length - 1], previousOffsetY, radius);
  return extents;
}

/** Returns the first row whose centre is at or below `y`, from 0 to `CANVAS_SIZE`. */
function getRowAtOrBelow(y: number): number {
  if (y <= 0.5) return 0;
  return y >= CANVAS_SIZE ? CANVAS_SIZE : Math.ceil(y - 0.5);
}
