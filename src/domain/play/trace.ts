import { getDistance } from '@domain/geometry/distance';
import type { CellCoordinate, MazeResult } from '@domain/maze/types';
import type { PointerInput, PointerSample } from '@domain/viewport/pointerInput';

import { isNearPathEnd, limitPointerLead, moveDrag, startDrag, type Drag } from './drag';
import { extendPath } from './extendPath';
import { getOffsetFromCell, getPathEnd, hasReachedGoal } from './path';
import { truncatePath } from './truncatePath';

type Touch =
  | { kind: 'none' }
  /** Not yet known to be a tap, a drag or the first finger of a pinch, so it moves nothing. */
  | { kind: 'press'; sample: PointerSample }
  | { kind: 'drag'; drag: Drag; isAgainstWall: boolean };

/** The player's line and the finger that is tracing it. */
export type Trace = { path: CellCoordinate[]; touch: Touch; wallContactCount: number };

// In points.
/** A press that travels further than this is a drag. */
const TAP_SLOP = 8;
/** A tap this close to a cell of the line rewinds to it, however small the cells are. */
const TAP_RADIUS = 20;

// The pointer's distance from the line's end, in cells. With two thresholds, a finger that wobbles
// on a wall makes one contact.
const WALL_CONTACT_DISTANCE = 0.8;
const WALL_RELEASE_DISTANCE = 0.5;

export const NO_TOUCH: Touch = { kind: 'none' };

export function createTrace(maze: MazeResult): Trace {
  return { path: [maze.start], touch: NO_TOUCH, wallContactCount: 0 };
}

function applyDrag(maze: MazeResult, trace: Trace, drag: Drag): Trace {
  const path = extendPath(maze, trace.path, drag.pointer);
  const { x, y } = getOffsetFromCell(getPathEnd(path), drag.pointer);
  const wasAgainstWall = trace.touch.kind === 'drag' && trace.touch.isAgainstWall;
  const threshold = wasAgainstWall ? WALL_RELEASE_DISTANCE : WALL_CONTACT_DISTANCE;
  const isAgainstWall =
    Math.max(Math.abs(x), Math.abs(y)) > threshold && !hasReachedGoal(maze, path);

  return {
    path,
    touch: { kind: 'drag', drag: limitPointerLead(drag, path), isAgainstWall },
    wallContactCount: trace.wallContactCount + (isAgainstWall && !wasAgainstWall ? 1 : 0),
  };
}

function applyMove(maze: MazeResult, trace: Trace, sample: PointerSample): Trace {
  const { path, touch } = trace;
  if (touch.kind === 'drag') return applyDrag(maze, trace, moveDrag(touch.drag, sample));
  if (touch.kind === 'none') return trace;
  if (getDistance(touch.sample.screenPoint, sample.screenPoint) <= TAP_SLOP) return trace;
  return applyDrag(maze, trace, moveDrag(startDrag(path, touch.sample), sample));
}

/** A tap on the line rewinds it, and a tap just ahead of its end steps there. */
function applyTap(
  maze: MazeResult,
  path: CellCoordinate[],
  sample: PointerSample
): CellCoordinate[] {
  const truncatedPath = truncatePath(path, sample.point, TAP_RADIUS / sample.scale);
  if (truncatedPath !== path || !isNearPathEnd(path, sample)) return truncatedPath;
  return extendPath(maze, path, sample.point);
}

/** A line that has reached the goal takes no more input. */
export function applyPointerInput(maze: MazeResult, trace: Trace, input: PointerInput): Trace {
  const { path, touch } = trace;
  if (hasReachedGoal(maze, path)) return trace;

  switch (input.phase) {
    case 'start':
      return { ...trace, touch: { kind: 'press', sample: input.sample } };
    case 'move':
      return applyMove(maze, trace, input.sample);
    case 'end':
      return {
        ...trace,
        path: touch.kind === 'press' ? applyTap(maze, path, touch.sample) : path,
        touch: NO_TOUCH,
      };
    case 'cancel':
      return { ...trace, touch: NO_TOUCH };
  }
}
