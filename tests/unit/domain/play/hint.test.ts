import { findDetour } from '@domain/play/findDetour';
import { findDirectionToGoal } from '@domain/play/findDirectionToGoal';

import { buildRouteMaze, parseRoute } from './support/routes';

const MAZE = buildRouteMaze('RDD', 'RRRRR');

describe('findDetour', () => {
  it('is empty for a path on the solution', () => {
    expect(findDetour(MAZE, parseRoute('RD'))).toEqual([]);
  });

  it('starts at the last cell that is on the solution', () => {
    expect(findDetour(MAZE, parseRoute('RRRRR'))).toEqual(parseRoute('RRRRR').slice(1));
  });
});

describe('findDirectionToGoal', () => {
  it('continues along the solution', () => {
    expect(findDirectionToGoal(MAZE, parseRoute('R'))).toBe('down');
  });

  it('leads back out of a detour', () => {
    expect(findDirectionToGoal(MAZE, parseRoute('RRR'))).toBe('left');
  });

  it('is null on the goal', () => {
    expect(findDirectionToGoal(MAZE, MAZE.solution)).toBeNull();
  });
});
