import { createPlaySession, reducePlaySession, type PlayAction } from '@domain/play/session';
import { getElapsedMs } from '@domain/play/stopwatch';

import { createGesture, createInput, createSlide, type Position } from './support/inputs';
import { buildRouteMaze, parseRoute } from './support/routes';

const MAZE = buildRouteMaze('RRRR', 'RRRRRR', 'RRD');

function createDrag(time: number, ...positions: Position[]): PlayAction {
  return { type: 'pointerInput', inputs: createGesture(...positions), time };
}

function applyActions(...actions: PlayAction[]) {
  return actions.reduce(reducePlaySession, createPlaySession(MAZE));
}

describe('reducePlaySession', () => {
  it('does not start the stopwatch for a drag that moves nothing', () => {
    const { stopwatch } = applyActions(createDrag(1000, [0, 0], [0, 3]));
    expect(getElapsedMs(stopwatch, 9000)).toBe(0);
  });

  it('starts the stopwatch at the first move', () => {
    const { stopwatch } = applyActions(createDrag(5000, [0, 0], [1, 0]));
    expect(getElapsedMs(stopwatch, 7000)).toBe(2000);
  });

  it('stops the stopwatch at the goal', () => {
    const session = applyActions(createDrag(0, [0, 0], [1, 0]), createDrag(4000, [1, 0], [4, 0]));
    expect(getElapsedMs(session.stopwatch, 9000)).toBe(4000);
  });

  it('does not count time in the background', () => {
    const { stopwatch } = applyActions(
      createDrag(0, [0, 0], [1, 0]),
      { type: 'paused', time: 2000 },
      { type: 'paused', time: 2500 },
      { type: 'resumed', time: 60_000 }
    );
    expect(getElapsedMs(stopwatch, 61_000)).toBe(3000);
  });

  it('does not start the stopwatch on a return to the foreground', () => {
    const { stopwatch } = applyActions({ type: 'paused', time: 0 }, { type: 'resumed', time: 10 });
    expect(getElapsedMs(stopwatch, 5000)).toBe(0);
  });

  it('solves the maze when a drag overshoots the goal and comes back', () => {
    const { trace } = applyActions(createDrag(0, [0, 0], [6, 0], [1, 0]));
    expect(trace.path).toEqual(MAZE.solution);
  });

  it('ignores every action once the maze is solved', () => {
    const solvedSession = applyActions(createDrag(0, [0, 0], [6, 0]));
    expect(reducePlaySession(solvedSession, createDrag(1000, [1, 0]))).toBe(solvedSession);
  });

  it('ends a drag when an arrow moves the line', () => {
    const { trace } = applyActions(
      { type: 'pointerInput', inputs: createSlide([0, 0], [1, 0]), time: 0 },
      { type: 'arrowPressed', direction: 'right', time: 0 },
      { type: 'pointerInput', inputs: [createInput('move', [1.1, 0])], time: 0 }
    );
    expect(trace.path).toEqual(parseRoute('RR'));
  });
});
