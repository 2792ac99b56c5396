import { CANVAS_SIZE } from '@config/limits';
import { getSquaredDistance } from '@domain/geometry/distance';
import { isNearSegmentBounds, projectOntoSegment } from '@domain/geometry/segment';
import type { SpatialIndex } from '@domain/geometry/spatialIndex';
import { createSpatialIndex, insertItem, listNearbyItems } from '@domain/geometry/spatialIndex';
import type { Point } from '@domain/geometry/types';

import type { LineEnd } from './lineEnds';
import { canConnectEnds, listLineEnds } from './lineEnds';

/** Gaps shorter than this, 5% of the canvas, are closed without asking. */
const JOIN_DISTANCE = CANVAS_SIZE / 20;

/** In a dense drawing a small radius finds a line, and the full radius is never searched. */
const SEARCH_RADII = [1, 8, JOIN_DISTANCE];

/** The segment of `line` from the point at `index` to the next point. */
type Segment = { line: Point[]; index: number };

export type JoinedLines = { joins: [Point, Point][]; unjoinedEnds: LineEnd[] };

/** Joins each line end to the nearest other end and to the nearest line within `JOIN_DISTANCE`. */
export function joinLineEnds(lines: Point[][]): JoinedLines {
  const ends = listLineEnds(lines);
  if (ends.length === 0) return { joins: [], unjoinedEnds: [] };

  const endIndex = createSpatialIndex<LineEnd>();
  ends.forEach(end => insertItem(endIndex, end, end.point));
  const segmentIndex = indexSegments(lines);

  const joinsByKey = new Map<string, [Point, Point]>();
  const unjoinedEnds: LineEnd[] = [];
  for (const end of ends) {
    const candidates = [findNearestEnd(end, endIndex), findNearestLinePoint(end, segmentIndex)];
    const targets = candidates.filter(target => target !== null);
    if (targets.length === 0) unjoinedEnds.push(end);
    for (const target of targets) {
      const key = getJoinKey(end.point, target);
      if (!joinsByKey.has(key)) joinsByKey.set(key, [end.point, target]);
    }
  }
  const joins = [...joinsByKey.values()].filter(([from, to]) => getSquaredDistance(from, to) > 0);
  return { joins, unjoinedEnds };
}

/** Returns the same key for both directions of a join. */
function getJoinKey(from: Point, to: Point): string {
  return [`${from.x},${from.y}`, `${to.x},${to.y}`].sort().join(' ');
}

function indexSegments(lines: Point[][]): SpatialIndex<Segment> {
  const segmentIndex = createSpatialIndex<Segment>();
  for (const line of lines) {
    for (let index = 0; index < line.length - 1; index++) {
      insertItem(segmentIndex, { line, index }, line[index], line[index + 1]);
    }
  }
  return segmentIndex;
}

function findNearestEnd(end: LineEnd, endIndex: SpatialIndex<LineEnd>): Point | null {
  return findNearestTarget(end.point, endIndex, other =>
    canConnectEnds(end, other) ? other.point : null
  );
}

function findNearestLinePoint(end: LineEnd, segmentIndex: SpatialIndex<Segment>): Point | null {
  const leadingCount = countLeadingSegments(end);
  return findNearestTarget(end.point, segmentIndex, ({ line, index }, radius) => {
    if (!isNearSegmentBounds(end.point, line[index], line[index + 1], radius)) return null;
    const indexFromEnd = end.isFirst ? index : line.length - 2 - index;
    if (line === end.line && indexFromEnd < leadingCount) return null;
    return projectOntoSegment(end.point, line[index], line[index + 1]);
  });
}

/** Counts the segments from `end` up to and including the first that leaves `JOIN_DISTANCE`. */
function countLeadingSegments({ point, line, isFirst }: LineEnd): number {
  let count = 1;
  while (count < line.length) {
    const other = line[isFirst ? count : line.length - 1 - count];
    if (getSquaredDistance(point, other) >= JOIN_DISTANCE * JOIN_DISTANCE) break;
    count++;
  }
  return count;
}

/** `getTarget` returns an item's nearest point to `origin`, or null to skip the item. */
function findNearestTarget<Item>(
  origin: Point,
  index: SpatialIndex<Item>,
  getTarget: (item: Item, radius: number) => Point | null
): Point | null {
  for (const radius of SEARCH_RADII) {
    let nearest: Point | null = null;
    let minSquaredDistance = radius * radius;
    for (const item of listNearbyItems(index, origin, radius)) {
      const target = getTarget(item, radius);
      const squaredDistance = target ? getSquaredDistance(origin, target) : Infinity;
      if (squaredDistance < minSquaredDistance) {
        nearest = target;
        minSquaredDistance = squaredDistance;
      }
    }
    if (nearest) return nearest;
  }
  return null;
}
