import { createDisjointSet, mergeSets } from './disjointSet';
import type { Region } from './region';

/** The connected components of a region, numbered in the order of their first run. */
export type Components = {
  region: Region;
  /** The component of each run of `region`, in row-major order. */
  labels: Int32Array;
  /** The area of each component. */
  areas: number[];
};

/** With a `connectivity` of 8, runs that touch only at a corner are connected. */
export function labelComponents(region: Region, connectivity: 4 | 8): Components {
  const parents = mergeTouchingRuns(region, connectivity === 8 ? 1 : 0);
  const labels = new Int32Array(parents.length);
  const areas: number[] = [];
  let runIndex = 0;
  for (const runs of region) {
    for (let index = 0; index < runs.length; index += 2, runIndex++) {
      // A parent precedes its children, so it already has its label.
      const parent = parents[runIndex];
      const label = parent === runIndex ? areas.push(0) - 1 : labels[parent];
      labels[runIndex] = label;
      areas[label] += runs[index + 1] - runs[index];
    }
  }
  return { region, labels, areas };
}

/** Returns the region of the components whose label passes `isSelected`. */
export function selectComponents(
  { region, labels }: Components,
  isSelected: (label: number) => boolean
): Region {
  let runIndex = 0;
  return region.map(runs => {
    const selectedRuns: number[] = [];
    for (let index = 0; index < runs.length; index += 2) {
      if (isSelected(labels[runIndex++])) selectedRuns.push(runs[index], runs[index + 1]);
    }
    return selectedRuns;
  });
}

export function forEachRun(
  { region, labels }: Components,
  visitRun: (label: number, row: number, start: number, end: number) => void
): void {
  let runIndex = 0;
  region.forEach((runs, row) => {
    for (let index = 0; index < runs.length; index += 2) {
      visitRun(labels[runIndex++], row, runs[index], runs[index + 1]);
    }
  });
}

/** Returns the label of the first of the largest components, or -1 when there is none. */
export function findLargestComponent({ areas }: Components): number {
  return areas.indexOf(areas.reduce((max, area) => Math.max(max, area), 0));
}

function mergeTouchingRuns(region: Region, margin: number): Int32Array {
  const parents = createDisjointSet(region.reduce((sum, runs) => sum + runs.length / 2, 0));
  let upperOffset = 0;
  for (let row = 1; row < region.length; row++) {
    const upper = region[row - 1];
    const lower = region[row];
    const lowerOffset = upperOffset + upper.length / 2;
    let upperIndex = 0;
    let lowerIndex = 0;
    while (upperIndex < upper.length && lowerIndex < lower.length) {
      const upperEnd = upper[upperIndex + 1];
      const lowerEnd = lower[lowerIndex + 1];
      if (upper[upperIndex] < lowerEnd + margin && lower[lowerIndex] < upperEnd + margin) {
        mergeSets(parents, upperOffset + (upperIndex >> 1), lowerOffset + (lowerIndex >> 1));
      }
      if (upperEnd < lowerEnd) upperIndex += 2;
      else lowerIndex += 2;
    }
    upperOffset = lowerOffset;
  }
  return parents;
}
