import { fillStrokes } from './fillStrokes';
import { planClosing } from './planClosing';
import type { Stroke } from './types';

/** Returns the strokes that "Close it for me" appends; none when closing adds no area. */
export function buildClosingStrokes(strokes: Stroke[]): Stroke[] {
  return planClosing(fillStrokes(strokes)).closingStrokes;
}
