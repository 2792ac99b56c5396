import type { Size } from '@domain/geometry/types';

/** In points. Below this, rows that are not essential give their height to the preview. */
const MIN_REGULAR_HEIGHT = 720;

export type WindowClass = 'short' | 'regular' | 'landscape';

export function getWindowClass({ width, height }: Size): WindowClass {
  if (width > height) return 'landscape';
  return height < MIN_REGULAR_HEIGHT ? 'short' : 'regular';
}
