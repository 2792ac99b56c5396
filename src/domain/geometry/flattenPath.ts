import { svgPathProperties } from 'svg-path-properties';

import type { Point } from './types';

/** Distance between samples, in the path's units. Suits a path about 1000 units wide. */
const SAMPLE_SPACING = 12;
/** Samples per segment. A long curve bends gently, and sampling a cubic one is slow. */
const MAX_SAMPLE_COUNT = 24;

/** Converts SVG path data to one polygon per subpath. Each subpath must start with an absolute `M`. */
export function flattenPath(pathData: string): Point[][] {
  return (pathData.match(/M[^M]+/g) ?? []).map(flattenSubpath);
}

function flattenSubpath(subpathData: string): Point[] {
  return new svgPathProperties(subpathData).getParts().flatMap(({ length, getPointAtLength }) => {
    const sampleCount = Math.min(Math.ceil(length / SAMPLE_SPACING), MAX_SAMPLE_COUNT);
    return Array.from({ length: sampleCount }, (_, index) =>
      getPointAtLength((length * (index + 1)) / sampleCount)
    );
  });
}
