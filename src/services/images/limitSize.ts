import type { Size } from '@domain/geometry/types';

/** Shrinks `size` to whole pixels, at least 1, with its longer side at most `maxSideLength`. */
export function limitSize({ width, height }: Size, maxSideLength: number): Size {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
