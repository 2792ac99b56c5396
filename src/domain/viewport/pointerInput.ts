import type { Point } from '@domain/geometry/types';

export type PointerSample = {
  /** In content units. It also changes when the camera moves under a finger that is held still. */
  point: Point;
  /** In points, from the viewport's top left corner. */
  screenPoint: Point;
  /** Points per content unit. */
  scale: number;
};

/** One event of a one-finger gesture. */
export type PointerInput =
  { phase: 'start' | 'move'; sample: PointerSample } | { phase: 'end' | 'cancel' };
