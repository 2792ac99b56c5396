import { type Components, forEachRun } from '@domain/geometry/components';
import { appendRun, type Region, subtractRegion, uniteRegions } from '@domain/geometry/region';
import type { Size } from '@domain/geometry/types';

/** Returns the pixels whose entry in the row-major `flags` is 1. All other entries are 0. */
export function convertFlagsToRegion(flags: Uint8Array, width: number): Region {
  return Array.from({ length: flags.length / width }, (_, y) => {
    const row = flags.subarray(y * width, (y + 1) * width);
    const runs: number[] = [];
    for (let start = row.indexOf(1); start !== -1;) {
      const nextClear = row.indexOf(0, start);
      const end = nextClear === -1 ? width : nextClear;
      runs.push(start, end);
      start = row.indexOf(1, end);
    }
    return runs;
  });
}

/** Returns the outermost pixels of the image. */
export function createBorderRegion({ width, height }: Size): Region {
  return Array.from({ length: height }, (_, y) =>
    y === 0 || y === height - 1 ? [0, width] : [0, 1, width - 1, width]
  );
}

export function invertRegion(region: Region, width: number): Region {
  return subtractRegion(
    region.map(() => [0, width]),
    region
  );
}

/** Fills each row from its first to its last pixel. */
export function fillRows(region: Region): Region {
  return region.map(runs => (runs.length > 0 ? [runs[0], runs[runs.length - 1]] : []));
}

function shiftRows(region: Region, offset: number): Region {
  return region.map((_, y) => region[y - offset] ?? []);
}

/** Adds every pixel of the image that is within `radius` columns and rows of `region`. */
export function dilateRegion(region: Region, radius: number, width: number): Region {
  let dilated = region.map(runs => {
    const widened: number[] = [];
    for (let index = 0; index < runs.length; index += 2) {
      appendRun(
        widened,
        Math.max(0, runs[index] - radius),
        Math.min(width, runs[index + 1] + radius)
      );
    }
    return widened;
  });
  // A region dilated by `reach` rows can be shifted by `reach + 1` rows without leaving a gap.
  for (let reach = 0; reach < radius;) {
    const step = Math.min(reach + 1, radius - reach);
    dilated = [step, -step].map(offset => shiftRows(dilated, offset)).reduce(uniteRegions, dilated);
    reach += step;
  }
  return dilated;
}

/** Removes every pixel within `radius` columns and rows of an image pixel outside `region`. */
export function erodeRegion(region: Region, radius: number, width: number): Region {
  return invertRegion(dilateRegion(invertRegion(region, width), radius, width), width);
}

/** Returns, for each label of `components`, the number of its pixels that are in `region`. */
export function measureOverlaps(components: Components, region: Region): number[] {
  const overlaps = components.areas.map(() => 0);
  forEachRun(components, (label, row, start, end) => {
    const runs = region[row];
    for (let index = 0; index < runs.length && runs[index] < end; index += 2) {
      if (runs[index + 1] <= start) continue;
      overlaps[label] += Math.min(end, runs[index + 1]) - Math.max(start, runs[index]);
    }
  });
  return overlaps;
}
