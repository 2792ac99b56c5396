import { convertBitmapToRegion, createBitmap } from '@domain/geometry/bitmap';
import { drawWideLine } from '@domain/geometry/drawWideLine';
import type { Region } from '@domain/geometry/region';

import type { Stroke } from './types';

/** Returns the pixels that brush strokes cover after erasing, or null without a brush stroke. */
export function paintBrushArea(strokes: Stroke[]): Region | null {
  const firstBrushIndex = strokes.findIndex(({ isBrush, erase }) => isBrush && !erase);
  if (firstBrushIndex < 0) return null;

  const bitmap = createBitmap();
  for (const { points, width, erase, isBrush } of strokes.slice(firstBrushIndex)) {
    if (isBrush || erase) drawWideLine(bitmap, points, width, !erase);
  }
  return convertBitmapToRegion(bitmap);
}
