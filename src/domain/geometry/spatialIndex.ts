import { CANVAS_SIZE } from '@config/limits';

import { clamp } from './clamp';
import type { Point } from './types';

/** Bucket side in canvas units. Smaller buckets speed up queries and slow down insertion. */
const BUCKET_SIZE = 25;
const BUCKETS_PER_SIDE = CANVAS_SIZE / BUCKET_SIZE;

/** A uniform grid over the canvas. Items beyond the canvas are in the buckets at its edge. */
export type SpatialIndex<Item> = (Item[] | undefined)[];

export function createSpatialIndex<Item>(): SpatialIndex<Item> {
  return new Array(BUCKETS_PER_SIDE * BUCKETS_PER_SIDE);
}

/** Adds `item` to each bucket that overlaps the box with the opposite corners `from` and `to`. */
export function insertItem<Item>(
  index: SpatialIndex<Item>,
  item: Item,
  from: Point,
  to: Point = from
): void {
  const firstCol = getBucketCoordinate(Math.min(from.x, to.x));
  const lastCol = getBucketCoordinate(Math.max(from.x, to.x));
  const lastRow = getBucketCoordinate(Math.max(from.y, to.y));
  for (let row = getBucketCoordinate(Math.min(from.y, to.y)); row <= lastRow; row++) {
    for (let col = firstCol; col <= lastCol; col++) {
      (index[row * BUCKETS_PER_SIDE + col] ??= []).push(item);
    }
  }
}

/**
 * Lists every item within `radius` of `center`, and some farther ones. An item that spans several
 * buckets can be listed more than once.
 */
export function listNearbyItems<Item>(
  index: SpatialIndex<Item>,
  center: Point,
  radius: number
): Item[] {
  const buckets: Item[][] = [];
  const firstCol = getBucketCoordinate(center.x - radius);
  const lastCol = getBucketCoordinate(center.x + radius);
  const lastRow = getBucketCoordinate(center.y + radius);
  for (let row = getBucketCoordinate(center.y - radius); row <= lastRow; row++) {
    for (let col = firstCol; col <= lastCol; col++) {
      const bucket = index[row * BUCKETS_PER_SIDE + col];
      if (bucket) buckets.push(bucket);
    }
  }
  return ([] as Item[]).concat(...buckets);
}

function getBucketCoordinate(canvasCoordinate: number): number {
  return clamp(Math.floor(canvasCoordinate / BUCKET_SIZE), 0, BUCKETS_PER_SIDE - 1);
}
