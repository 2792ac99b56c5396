import { CANVAS_SIZE } from '@config/limits';
import { getDistance } from '@domain/geometry/distance';
import { createSpatialIndex, insertItem, listNearbyItems } from '@domain/geometry/spatialIndex';
import type { Point } from '@domain/geometry/types';

import type { LineEnd } from './lineEnds';
import { canConnectEnds } from './lineEnds';

/** Each round pairs most ends within its radius, so the wide rounds have few ends to compare. */
const SEARCH_RADII = [0.1, 0.2, 0.4, 1.5].map(fraction => fraction * CANVAS_SIZE);

type EndPair = { from: LineEnd; to: LineEnd; distance: number };

/** Pairs `ends` greedily, nearest first. Each end is in at most one pair. */
export function pairOpenEnds(ends: LineEnd[]): [Point, Point][] {
  const pairs: [Point, Point][] = [];
  const unpaired = new Set(ends);
  for (const radius of SEARCH_RADII) {
    for (const { from, to } of listPairsByDistance([...unpaired], radius)) {
      if (!unpaired.has(from) || !unpaired.has(to)) continue;
      unpaired.delete(from);
      unpaired.delete(to);
      pairs.push([from.point, to.point]);
    }
  }
  return pairs;
}

function listPairsByDistance(ends: LineEnd[], maxDistance: number): EndPair[] {
  const pairs: EndPair[] = [];
  const earlierEnds = createSpatialIndex<LineEnd>();
  for (const to of ends) {
    for (const from of listNearbyItems(earlierEnds, to.point, maxDistance)) {
      const distance = getDistance(from.point, to.point);
      if (distance <= maxDistance && canConnectEnds(from, to)) pairs.push({ from, to, distance });
    }
    insertItem(earlierEnds, to, to.point);
  }
  return pairs.sort((a, b) => a.distance - b.distance);
}
