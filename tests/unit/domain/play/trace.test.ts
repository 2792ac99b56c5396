import fc from 'fast-check';

import type { MazeResult } from '@domain/maze/types';
import { applyPointerInput, createTrace } from '@domain/play/trace';
import type { PointerInput } from '@domain/viewport/pointerInput';

import { createGesture, createInput, createSlide } from './support/inputs';
import { buildRouteMaze, parseRoute } from './support/routes';

const CORRIDOR = buildRouteMaze('R'.repeat(39));

function applyInputs(maze: MazeResult, ...inputs: (PointerInput | PointerInput[])[]) {
  return inputs
    .flat()
    .reduce((trace, input) => applyPointerInput(maze, trace, input), createTrace(maze));
}

/** Returns the column that the line ends in after `inputs` in the straight corridor. */
function traceCorridor(...inputs: (PointerInput | PointerInput[])[]) {
  return applyInputs(CORRIDOR, ...inputs).path.length - 1;
}

describe('a drag', () => {
  it('follows the finger when it starts within 44 pt of the end', () => {
    expect(traceCorridor(createGesture([1.4, 0], [5, 0]))).toBe(5);
  });

  it('moves the end by the same offset when it starts elsewhere', () => {
    expect(traceCorridor(createGesture([10, 8], [13, 8]))).toBe(3);
  });

  it('continues from the end after the finger lifts', () => {
    expect(traceCorridor(createGesture([0, 0], [4, 0]), createGesture([4, 0], [9, 0]))).toBe(9);
  });

  it('keeps the line when it is cancelled', () => {
    expect(traceCorridor(createSlide([0, 0], [4, 0]), { phase: 'cancel' })).toBe(4);
  });

  it('answers soon when an offset drag turns back from far behind a wall', () => {
    const { path } = applyInputs(buildRouteMaze('RRRDD'), createSlide([9, 9], [25, 9], [22.5, 9]));
    expect(path).toEqual(parseRoute('RR'));
  });

  it('does not solve the maze when it starts on the goal', () => {
    const { path } = applyInputs(buildRouteMaze('RRRR'), createGesture([4, 0], [4.4, 0], [4, 0]));
    expect(path).toEqual(parseRoute(''));
  });
});

describe('a tap', () => {
  it('returns from 30 cells down a dead end', () => {
    const maze = buildRouteMaze('RDD', 'R'.repeat(31));
    const { path } = applyInputs(maze, createGesture([0, 0], [31, 0]), createGesture([1, 0]));
    expect(path).toEqual(parseRoute('R'));
  });

  it('rewinds although the finger shifts a little', () => {
    expect(traceCorridor(createGesture([0, 0], [9, 0]), createGesture([2, 0], [2.2, 0]))).toBe(2);
  });

  it('steps to a cell just ahead of the end', () => {
    expect(traceCorridor(createGesture([1, 0]))).toBe(1);
  });

  it('moves nothing when it is far from the line', () => {
    expect(traceCorridor(createGesture([6, 0]))).toBe(0);
  });

  it('does not rewind when a second finger cancels it', () => {
    const inputs = [...createGesture([0, 0], [9, 0]), ...createSlide([2, 0])];
    expect(traceCorridor(inputs, { phase: 'cancel' })).toBe(9);
  });
});

describe('a camera move during a drag', () => {
  const slideToColumn10 = createSlide([0, 0], [10, 0]);
  const createPannedMoves = (...columns: number[]) =>
    columns.map(column => createInput('move', [column, 0], [3, 0]));

  it('does not move the line under a held finger', () => {
    expect(traceCorridor(slideToColumn10, createPannedMoves(10))).toBe(10);
  });

  it('does not move the line of an offset drag', () => {
    expect(traceCorridor(createSlide([5, 0], [10, 0]), createPannedMoves(10))).toBe(5);
  });

  it('does not let a trembling finger creep the line forward', () => {
    const tremor = Array.from({ length: 100 }, (_, index) => (index % 2 === 0 ? 9.8 : 10.2));
    expect(traceCorridor(slideToColumn10, createPannedMoves(...tremor))).toBe(10);
  });

  it('lets the finger continue from where it is', () => {
    expect(traceCorridor(slideToColumn10, createPannedMoves(10, 12))).toBe(12);
  });

  it('lets the finger return to the end without retracting the line', () => {
    expect(traceCorridor(slideToColumn10, createPannedMoves(10, 7))).toBe(10);
  });

  it('lets a finger that has returned part of the way continue from there', () => {
    expect(traceCorridor(slideToColumn10, createPannedMoves(10, 7.5, 9))).toBe(11);
  });

  it('has the line follow the finger again once the finger is back on the end', () => {
    expect(traceCorridor(slideToColumn10, createPannedMoves(10, 6, 8))).toBe(11);
  });

  it('never moves the line under a held finger, whatever came before', () => {
    const column = fc.noBias(fc.integer({ min: 0, max: 150 })).map(value => value / 10 + 0.03);
    const moves = fc.array(fc.tuple(column, column), { minLength: 1 });

    fc.assert(
      fc.property(moves, column, (history, lastPan) => {
        const inputs = history.map(([x, pan]) => createInput('move', [x, 0], [pan / 2, 0]));
        const heldInput = createInput('move', [history[history.length - 1][0], 0], [lastPan, 0]);
        const before = applyInputs(CORRIDOR, slideToColumn10, inputs);
        expect(applyPointerInput(CORRIDOR, before, heldInput).path).toBe(before.path);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});

describe('wall contacts', () => {
  const countContacts = (inputs: PointerInput[]) => applyInputs(CORRIDOR, inputs).wallContactCount;

  it('counts none for a finger that wobbles inside the passage', () => {
    expect(countContacts(createSlide([0, 0], [2, 0.6], [4, -0.6]))).toBe(0);
  });

  it('counts one while the finger slides and wobbles on a wall', () => {
    expect(countContacts(createSlide([0, 0], [1, 1], [2, 0.7], [3, 1.2], [4, 0.9]))).toBe(1);
  });

  it('counts another after the finger has returned to the passage', () => {
    expect(countContacts(createSlide([0, 0], [1, 1], [2, 0], [3, 1]))).toBe(2);
  });

  it('counts none for overshooting the goal', () => {
    expect(countContacts(createSlide([0, 0], [45, 0]))).toBe(0);
  });
});
