import type { Stroke } from './types';

export function countPoints(strokes: Stroke[]): number {
  return strokes.reduce((sum, { points }) => sum + points.length, 0);
}
