import type { Size } from '@domain/geometry/types';

/** Returns the row-major indexes of the pixels `inset` from the image's edge, clockwise. */
export function listBorderIndexes({ width, height }: Size, inset: number = 0): number[] {
  const right = width - 1 - inset;
  const bottom = height - 1 - inset;
  const indexes: number[] = [];
  for (let x = inset; x < right; x++) indexes.push(inset * width + x);
  for (let y = inset; y < bottom; y++) indexes.push(y * width + right);
  for (let x = right; x > inset; x--) indexes.push(bottom * width + x);
  for (let y = bottom; y > inset; y--) indexes.push(y * width + inset);
  return indexes;
}
