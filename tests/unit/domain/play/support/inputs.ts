import type { PointerInput } from '@domain/viewport/pointerInput';

/** Points per cell. */
const SCALE = 30;

/** A column and a row of the screen. Whole numbers are cell centres before the camera pans. */
export type Position = [number, number];

/** `pan` is how many cells the camera has moved to the right and down. */
export function createInput(
  phase: 'start' | 'move',
  [col, row]: Position,
  pan: Position = [0, 0]
): PointerInput {
  const screenPoint = { x: (col + 0.5) * SCALE, y: (row + 0.5) * SCALE };
  const point = { x: col + 0.5 + pan[0], y: row + 0.5 + pan[1] };
  return { phase, sample: { point, screenPoint, scale: SCALE } };
}

/** Touches the first position and moves through the rest, without lifting. */
export function createSlide(...positions: Position[]): PointerInput[] {
  return positions.map((position, index) => createInput(index === 0 ? 'start' : 'move', position));
}

/** A slide and a lift. With one position it is a tap. */
export function createGesture(...positions: Position[]): PointerInput[] {
  return [...createSlide(...positions), { phase: 'end' }];
}
