import type { Size } from '@domain/geometry/types';

import {
  type ColorSample,
  type ColorSurface,
  fitColorSurface,
  measureResidual,
  measureVariation,
  readColorSample,
  renderColorSurface,
} from './colorSurface';
import { getQuantile } from './getQuantile';
import { listBorderIndexes } from './listBorderIndexes';
import type { Background, ColorPlanes } from './types';

/** Pixels between samples along the border and across the interior. Smaller is slower. */
const BORDER_SAMPLE_SPACING = 8;
const INTERIOR_SAMPLE_SPACING = 12;

/** Distance of the border samples from the image's edge. Skips a hairline frame. */
const BORDER_INSET = 2;

/** The share of the border that must be background. The subject may cover the rest. */
const MIN_BACKGROUND_SHARE = 0.6;

/** Border arcs from which a fit starts. One of them has to miss the subject. */
const START_ARC_COUNT = 8;

/** Refits on the samples that match. More of them follow stronger vignetting. */
const REFIT_COUNT = 3;

/** Favours a flat surface over one that bends to match a subject along one edge of the image. */
const VARIATION_COST = 0.03;

/** A border that differs more from its best surface, in 8-bit levels, is a busy scene. */
const MAX_BORDER_RESIDUAL = 12;

/** The tolerance is this multiple of the border's residual, and at least `MIN_TOLERANCE`. */
const TOLERANCE_FACTOR = 2.5;
const MIN_TOLERANCE = 8;

type BorderFit = { surface: ColorSurface; residual: number };

function listInteriorIndexes({ width, height }: Size): number[] {
  const indexes: number[] = [];
  for (let y = INTERIOR_SAMPLE_SPACING; y < height; y += INTERIOR_SAMPLE_SPACING) {
    for (let x = INTERIOR_SAMPLE_SPACING; x < width; x += INTERIOR_SAMPLE_SPACING) {
      indexes.push(y * width + x);
    }
  }
  return indexes;
}

/** Least trimmed squares: refits on the best-matching share of `samples`, from `startSamples`. */
function fitTrimmed(samples: ColorSample[], startSamples: ColorSample[]): BorderFit {
  let inliers = startSamples;
  let fit: BorderFit = { surface: [], residual: Infinity };
  for (let refit = 0; refit < REFIT_COUNT; refit++) {
    const surface = fitColorSurface(inliers);
    const residuals = samples.map(sample => measureResidual(surface, sample));
    const residual = getQuantile(residuals, MIN_BACKGROUND_SHARE);
    inliers = samples.filter((_, index) => residuals[index] <= residual);
    fit = { surface, residual };
  }
  return fit;
}

function getCost({ surface, residual }: BorderFit): number {
  return residual + VARIATION_COST * measureVariation(surface);
}

function fitBorder(samples: ColorSample[]): BorderFit {
  const twoLaps = [...samples, ...samples];
  const arcs = Array.from({ length: START_ARC_COUNT }, (_, arcIndex) => {
    const start = Math.floor((arcIndex * samples.length) / START_ARC_COUNT);
    return twoLaps.slice(start, start + Math.ceil(samples.length / 4));
  });
  return [samples, ...arcs]
    .map(startSamples => fitTrimmed(samples, startSamples))
    .reduce((best, fit) => (getCost(fit) < getCost(best) ? fit : best));
}

/**
 * Models the background as a smooth colour surface, which absorbs uneven lighting and vignetting.
 * The surface is fitted to the image's border, then to every sample that agrees with it.
 * Returns null when the border is not plain.
 */
export function estimateBackground(planes: ColorPlanes): Background | null {
  const borderSamples = listBorderIndexes(planes.luma, BORDER_INSET)
    .filter((_, position) => position % BORDER_SAMPLE_SPACING === 0)
    .map(index => readColorSample(planes, index));
  const borderFit = fitBorder(borderSamples);
  if (borderFit.residual > MAX_BORDER_RESIDUAL) return null;

  const tolerance = Math.max(MIN_TOLERANCE, TOLERANCE_FACTOR * borderFit.residual);
  const samples = borderSamples.concat(
    listInteriorIndexes(planes.luma).map(index => readColorSample(planes, index))
  );
  let { surface } = borderFit;
  for (let refit = 0; refit < REFIT_COUNT; refit++) {
    const inliers = samples.filter(sample => measureResidual(surface, sample) <= tolerance);
    surface = fitColorSurface(inliers);
  }
  return { planes: renderColorSurface(surface, planes.luma), tolerance };
}
