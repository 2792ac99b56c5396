import {
  findLargestComponent,
  labelComponents,
  selectComponents,
} from '@domain/geometry/components';
import { measureSignedArea } from '@domain/geometry/measureSignedArea';
import { getRegionArea, type Region } from '@domain/geometry/region';
import type { Point } from '@domain/geometry/types';

import { getQuantile } from './getQuantile';
import { convertFlagsToRegion, fillRows } from './pixelRegions';
import { samplePlane } from './samplePlane';
import type { ColorPlanes, Plane } from './types';

/** The quantile of the image's luma that is taken for the paper's. */
const PAPER_QUANTILE = 0.75;

/** Paper has at least this share of that luma everywhere, and the table has less. */
const MIN_PAPER_LUMA_RATIO = 0.75;

/** Paper is at least this light and at most this colourful, in 8-bit levels. */
const MIN_PAPER_LUMA = 110;
const MAX_PAPER_CHROMA = 25;

/** A sheet covers between these shares of the image. A larger one shows no table to leave out. */
const MIN_SHEET_SHARE = 0.4;
const MAX_SHEET_SHARE = 0.98;

/** The share of a sheet that is bare paper. */
const MIN_PAPER_SHARE = 0.6;

/** The interquartile range of the paper's luma is at most this share of its median. */
const MAX_LUMA_SPREAD = 0.15;

/** How far the area between a sheet's corners may differ from its own. A disc's differs by 0.36. */
const MAX_AREA_DEVIATION = 0.12;

/** The diagonal directions in which the corners lie, clockwise from the top left. */
const CORNER_DIRECTIONS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

function findLightestArea(luma: Plane): Region {
  const { width, height, values } = luma;
  const wholeImage = Array.from({ length: height }, () => [0, width]);
  const minLuma = MIN_PAPER_LUMA_RATIO * getQuantile(samplePlane(luma, wholeImage), PAPER_QUANTILE);
  const isLight = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index++) {
    if (values[index] >= minLuma) isLight[index] = 1;
  }
  const components = labelComponents(convertFlagsToRegion(isLight, width), 4);
  const largestLabel = findLargestComponent(components);
  return selectComponents(components, label => label === largestLabel);
}

function isQuadrilateral(region: Region): boolean {
  const runEnds = region.flatMap((runs, y) => runs.map(x => ({ x, y })));
  const corners = CORNER_DIRECTIONS.map(direction => {
    const project = ({ x, y }: Point): number => x * direction.x + y * direction.y;
    return runEnds.reduce((corner, end) => (project(end) > project(corner) ? end : corner));
  });
  const cornerArea = Math.abs(measureSignedArea(corners));
  return Math.abs(cornerArea / getRegionArea(region) - 1) <= MAX_AREA_DEVIATION;
}

function hasPaperColor(planes: ColorPlanes, region: Region): boolean {
  const [luma, redGreen, blueYellow] = [planes.luma, planes.redGreen, planes.blueYellow].map(
    plane => getQuantile(samplePlane(plane, region), 0.5)
  );
  return luma >= MIN_PAPER_LUMA && Math.hypot(redGreen, blueYellow) <= MAX_PAPER_CHROMA;
}

function isEvenlyLit(luma: Plane, region: Region): boolean {
  const samples = samplePlane(luma, region);
  const [lower, median, upper] = [0.25, 0.5, 0.75].map(fraction => getQuantile(samples, fraction));
  return upper - lower <= MAX_LUMA_SPREAD * median;
}

/** Returns the sheet of paper in a photo that also shows a darker table around it, or null. */
export function findSheet(planes: ColorPlanes): Region | null {
  const paper = findLightestArea(planes.luma);
  const sheet = fillRows(paper);
  const share = getRegionArea(sheet) / planes.luma.values.length;
  const isSheet =
    share >= MIN_SHEET_SHARE &&
    share <= MAX_SHEET_SHARE &&
    getRegionArea(paper) >= MIN_PAPER_SHARE * getRegionArea(sheet) &&
    isQuadrilateral(sheet) &&
    isEvenlyLit(planes.luma, paper) &&
    hasPaperColor(planes, paper);
  return isSheet ? sheet : null;
}
