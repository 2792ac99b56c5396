import { clamp } from '@domain/geometry/clamp';
import type { Point } from '@domain/geometry/types';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { CellCoordinate } from '@domain/maze/types';
import type { PointerSample } from '@domain/viewport/pointerInput';

import { getOffsetFromCell, getPathEnd } from './path';

/**
 * Turns a finger's samples into the `pointer`, in cell units, that the line moves towards. The
 * pointer moves only as far as the finger moves on the screen, so the camera cannot move it.
 */
export type Drag = { pointer: Point; lastSample: PointerSample } & (
  | {
      /** The pointer is under the finger, except for the `slack` that camera moves have added. */
      kind: 'direct';
      slack: Point;
    }
  | {
      /** The pointer starts on the line's end, wherever the finger is. */
      kind: 'offset';
    }
);

/** In points. A touch this close to the line's end takes hold of it. */
const GRAB_RADIUS = 44;

/** In cells. An offset pointer is invisible, so it must not stray far behind a wall. */
const MAX_POINTER_LEAD = 1.5;

/** In points. A finger that moves back and forth within this does not pull the pointer across a gap. */
const MAX_TREMOR = 15;

export function isNearPathEnd(path: CellCoordinate[], { point, scale }: PointerSample): boolean {
  const { x, y } = getOffsetFromCell(getPathEnd(path), point);
  return Math.hypot(x, y) * scale <= GRAB_RADIUS;
}

export function startDrag(path: CellCoordinate[], sample: PointerSample): Drag {
  if (isNearPathEnd(path, sample)) {
    return { kind: 'direct', pointer: sample.point, lastSample: sample, slack: { x: 0, y: 0 } };
  }
  return { kind: 'offset', pointer: getCellCenter(getPathEnd(path)), lastSample: sample };
}

/** Returns how far the finger moved on the screen since the last sample, in cell units. */
function getFingerTravel({ lastSample }: Drag, sample: PointerSample, axis: keyof Point): number {
  return (sample.screenPoint[axis] - lastSample.screenPoint[axis]) / sample.scale;
}

function clampToSlack(gap: number, slack: number): number {
  return clamp(gap, Math.min(slack, 0), Math.max(slack, 0));
}

/**
 * A camera move opens a gap between the finger and the pointer. A finger that moves on pulls the
 * pointer along at that distance. One that moves back closes the gap first, so returning to the
 * line's end does not retract the line, and from there the pointer is under the finger again.
 */
function followFinger(
  drag: Extract<Drag, { kind: 'direct' }>,
  sample: PointerSample,
  axis: keyof Point
): { position: number; slack: number } {
  const finger = sample.point[axis];
  const heldFinger = finger - getFingerTravel(drag, sample, axis);
  const heldGap = heldFinger - drag.pointer[axis];
  const shiftedSlack = drag.slack[axis] + heldFinger - drag.lastSample.point[axis];
  const slack = clampToSlack(heldGap, shiftedSlack) === heldGap ? shiftedSlack : heldGap;

  const gap = clampToSlack(finger - drag.pointer[axis], slack);
  const tremor = gap === 0 ? 0 : MAX_TREMOR / sample.scale;
  return { position: finger - gap, slack: clamp(slack, gap - tremor, gap + tremor) };
}

export function moveDrag(drag: Drag, sample: PointerSample): Drag {
  if (drag.kind === 'offset') {
    const x = drag.pointer.x + getFingerTravel(drag, sample, 'x');
    const y = drag.pointer.y + getFingerTravel(drag, sample, 'y');
    return { kind: 'offset', pointer: { x, y }, lastSample: sample };
  }
  const horizontal = followFinger(drag, sample, 'x');
  const vertical = followFinger(drag, sample, 'y');
  return {
    kind: 'direct',
    pointer: { x: horizontal.position, y: vertical.position },
    slack: { x: horizontal.slack, y: vertical.slack },
    lastSample: sample,
  };
}

/** Drops the travel of an offset drag that a wall blocked, so that turning back answers at once. */
export function limitPointerLead(drag: Drag, path: CellCoordinate[]): Drag {
  if (drag.kind !== 'offset') return drag;
  const lead = getOffsetFromCell(getPathEnd(path), drag.pointer);
  const x = drag.pointer.x - lead.x + clamp(lead.x, -MAX_POINTER_LEAD, MAX_POINTER_LEAD);
  const y = drag.pointer.y - lead.y + clamp(lead.y, -MAX_POINTER_LEAD, MAX_POINTER_LEAD);
  return { ...drag, pointer: { x, y } };
}
