import { findLongestPath } from './findLongestPath';
import { findOuterEdgePair } from './findOuterEdgePair';
import { findPath } from './findPath';
import type { PaddedGrid } from './paddedGrid';
import type { Difficulty } from './types';

/** The solution's length as a percentage of the longest path. Hard is the longest path itself. */
const TARGET_PERCENTAGES = { easy: 40, medium: 70 } as const;

/** The percentage points by which a solution may miss its target to end on the outer edge. */
const OUTER_EDGE_TOLERANCE = 5;

/** Returns a path whose length suits `difficulty`. Its two ends become the markers. */
export function findPathForDifficulty(
  grid: PaddedGrid,
  walls: Uint8Array,
  difficulty: Difficulty
): number[] {
  const longestPath = findLongestPath(grid, walls);
  if (difficulty === 'hard') return longestPath;

  const diameter = longestPath.length - 1;
  const percentage = TARGET_PERCENTAGES[difficulty];
  const edgePair = findOuterEdgePair(grid, walls, longestPath[0], {
    min: (diameter * (percentage - OUTER_EDGE_TOLERANCE)) / 100,
    max: (diameter * (percentage + OUTER_EDGE_TOLERANCE)) / 100,
  });
  if (edgePair) return findPath(grid, walls, ...edgePair);

  const targetDistance = Math.max(1, Math.round((diameter * percentage) / 100));
  return longestPath.slice(0, targetDistance + 1);
}
