import type { Point } from './types';

/**
 * A run-length encoded set of pixels or cells. Each row lists its runs in ascending order as
 * `[start, end, start, end, ...]`, with `end` exclusive. Runs are never empty and never adjacent.
 * The cost of an operation depends on the length of the outline, not on the area.
 */
export type Region = number[][];

/** Appends a run that starts at or after the start of the last run of `runs`. */
export function appendRun(runs: number[], start: number, end: number): void {
  if (start >= end) return;
  const lastIndex = runs.length - 1;
  if (lastIndex < 0 || start > runs[lastIndex]) runs.push(start, end);
  else if (end > runs[lastIndex]) runs[lastIndex] = end;
}

export function getRegionArea(region: Region): number {
  let area = 0;
  for (const runs of region) {
    for (let index = 0; index < runs.length; index += 2) area += runs[index + 1] - runs[index];
  }
  return area;
}

export function isInRegion(region: Region, { x, y }: Point): boolean {
  const runs = region[Math.floor(y)] ?? [];
  return runs.findIndex(boundary => boundary > x) % 2 === 1;
}

export function intersectRegions(a: Region, b: Region): Region {
  return combineRegions(a, b, (isInA, isInB) => isInA && isInB);
}

export function uniteRegions(a: Region, b: Region): Region {
  return combineRegions(a, b, (isInA, isInB) => isInA || isInB);
}

export function subtractRegion(a: Region, b: Region): Region {
  return combineRegions(a, b, (isInA, isInB) => isInA && !isInB);
}

/** Converts `region` to a row-major mask with `cols` entries per row. */
export function convertRegionToMask(region: Region, cols: number): boolean[] {
  const mask = new Array<boolean>(region.length * cols).fill(false);
  region.forEach((runs, row) => {
    for (let index = 0; index < runs.length; index += 2) {
      mask.fill(true, row * cols + runs[index], row * cols + runs[index + 1]);
    }
  });
  return mask;
}

type SetOperation = (isInA: boolean, isInB: boolean) => boolean;

function combineRegions(a: Region, b: Region, isInResult: SetOperation): Region {
  return a.map((runs, row) => combineRuns(runs, b[row], isInResult));
}

function combineRuns(a: number[], b: number[], isInResult: SetOperation): number[] {
  const runs: number[] = [];
  let indexA = 0;
  let indexB = 0;
  while (indexA < a.length || indexB < b.length) {
    const boundary = Math.min(a[indexA] ?? Infinity, b[indexB] ?? Infinity);
    if (a[indexA] === boundary) indexA++;
    if (b[indexB] === boundary) indexB++;
    const isRunOpen = runs.length % 2 === 1;
    if (isInResult(indexA % 2 === 1, indexB % 2 === 1) !== isRunOpen) runs.push(boundary);
  }
  return runs;
}
