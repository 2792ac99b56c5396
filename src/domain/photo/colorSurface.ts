import type { Size } from '@domain/geometry/types';

import type { ColorPlanes, Plane } from './types';

/** Coefficients of 1, u, v, u², uv and v², where u and v run from -1 to 1 across the image. */
type Quadratic = number[];

/** A colour that varies smoothly over the image: a quadratic for each of its three channels. */
export type ColorSurface = Quadratic[];

/** A pixel's three channel values, and the quadratic's terms at its position. */
export type ColorSample = { terms: number[]; channels: number[] };

const TERM_COUNT = 6;

/** Ridge penalty per sample. Keeps the surface flat in directions that the samples leave open. */
const RIDGE_PENALTY = 0.0005;

function normalizeCoordinate(coordinate: number, length: number): number {
  return (2 * coordinate + 1) / length - 1;
}

export function readColorSample(planes: ColorPlanes, index: number): ColorSample {
  const { luma, redGreen, blueYellow } = planes;
  const u = normalizeCoordinate(index % luma.width, luma.width);
  const v = normalizeCoordinate(Math.floor(index / luma.width), luma.height);
  return {
    terms: [1, u, v, u * u, u * v, v * v],
    channels: [luma.values[index], redGreen.values[index], blueYellow.values[index]],
  };
}

/** Gauss-Jordan elimination in place. The matrix is positive definite, so it needs no pivoting. */
function reduceRows(rows: number[][]): void {
  rows.forEach((pivotRow, pivotIndex) => {
    const pivot = pivotRow[pivotIndex];
    for (let column = 0; column < pivotRow.length; column++) pivotRow[column] /= pivot;
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivotIndex];
      for (let column = 0; column < row.length; column++) row[column] -= factor * pivotRow[column];
    }
  });
}

/** Returns the least-squares surface through non-empty `samples`. */
export function fitColorSurface(samples: ColorSample[]): ColorSurface {
  // The normal equations, with one right-hand column for each channel.
  const rows = Array.from({ length: TERM_COUNT }, () => new Array<number>(TERM_COUNT + 3).fill(0));
  for (const { terms, channels } of samples) {
    const columns = terms.concat(channels);
    for (let term = 0; term < TERM_COUNT; term++) {
      const row = rows[term];
      const weight = terms[term];
      for (let column = 0; column < TERM_COUNT + 3; column++) {
        row[column] += weight * columns[column];
      }
    }
  }
  for (let term = 1; term < TERM_COUNT; term++) rows[term][term] += RIDGE_PENALTY * samples.length;
  reduceRows(rows);
  return [0, 1, 2].map(channel => rows.map(row => row[TERM_COUNT + channel]));
}

/** Returns the colour distance between `sample` and `surface` at the sample's position. */
export function measureResidual(surface: ColorSurface, { terms, channels }: ColorSample): number {
  let sumOfSquares = 0;
  for (let channel = 0; channel < 3; channel++) {
    const coefficients = surface[channel];
    let difference = channels[channel];
    for (let term = 0; term < TERM_COUNT; term++) difference -= coefficients[term] * terms[term];
    sumOfSquares += difference * difference;
  }
  return Math.sqrt(sumOfSquares);
}

/** Returns the sum of the absolute non-constant coefficients, which is 0 for a flat colour. */
export function measureVariation(surface: ColorSurface): number {
  return surface
    .flatMap(quadratic => quadratic.slice(1))
    .reduce((sum, value) => sum + Math.abs(value), 0);
}

function renderQuadratic(quadratic: Quadratic, { width, height }: Size): Plane {
  const [constant, linearU, linearV, squareU, productUv, squareV] = quadratic;
  const values = new Float32Array(width * height);
  const uByColumn = Float32Array.from({ length: width }, (_, x) => normalizeCoordinate(x, width));
  for (let y = 0; y < height; y++) {
    const v = normalizeCoordinate(y, height);
    const rowConstant = constant + v * (linearV + v * squareV);
    const rowLinear = linearU + v * productUv;
    for (let x = 0; x < width; x++) {
      const u = uByColumn[x];
      values[y * width + x] = rowConstant + u * (rowLinear + u * squareU);
    }
  }
  return { width, height, values };
}

export function renderColorSurface(surface: ColorSurface, size: Size): ColorPlanes {
  const [luma, redGreen, blueYellow] = surface.map(quadratic => renderQuadratic(quadratic, size));
  return { luma, redGreen, blueYellow };
}
