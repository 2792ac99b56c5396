import type { MazeResult } from '@domain/maze/types';
import type { PointerInput } from '@domain/viewport/pointerInput';

import { advanceToJunction } from './advanceToJunction';
import type { MoveDirection } from './directions';
import { hasReachedGoal } from './path';
import {
  IDLE_STOPWATCH,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
  stopStopwatch,
  type Stopwatch,
} from './stopwatch';
import { applyPointerInput, createTrace, NO_TOUCH, type Trace } from './trace';

/** One attempt at one maze. It is never stored. */
export type PlaySession = { maze: MazeResult; trace: Trace; stopwatch: Stopwatch };

export type PlayAction = { time: number } & (
  | { type: 'pointerInput'; inputs: PointerInput[] }
  | { type: 'arrowPressed'; direction: MoveDirection }
  | { type: 'paused' }
  | { type: 'resumed' }
);

export function createPlaySession(maze: MazeResult): PlaySession {
  return { maze, trace: createTrace(maze), stopwatch: IDLE_STOPWATCH };
}

export function isSolved({ maze, trace }: PlaySession): boolean {
  return hasReachedGoal(maze, trace.path);
}

/** The stopwatch starts at the line's first move and stops at the goal. */
function applyTrace(session: PlaySession, trace: Trace, time: number): PlaySession {
  if (trace.path === session.trace.path) return { ...session, trace };

  const stopwatch = hasReachedGoal(session.maze, trace.path)
    ? stopStopwatch(session.stopwatch, time)
    : startStopwatch(session.stopwatch, time);
  return { ...session, trace, stopwatch };
}

export function reducePlaySession(session: PlaySession, action: PlayAction): PlaySession {
  const { maze, trace, stopwatch } = session;
  if (isSolved(session)) return session;

  switch (action.type) {
    case 'pointerInput': {
      const nextTrace = action.inputs.reduce(
        (current, input) => applyPointerInput(maze, current, input),
        trace
      );
      return applyTrace(session, nextTrace, action.time);
    }
    case 'arrowPressed': {
      // The pointer of a drag in progress would pull the line back.
      const path = advanceToJunction(maze, trace.path, action.direction);
      return applyTrace(session, { ...trace, path, touch: NO_TOUCH }, action.time);
    }
    case 'paused':
      return { ...session, stopwatch: pauseStopwatch(stopwatch, action.time) };
    case 'resumed':
      return { ...session, stopwatch: resumeStopwatch(stopwatch, action.time) };
    default:
      return session;
  }
}
