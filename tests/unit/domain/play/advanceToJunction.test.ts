import { advanceToJunction } from '@domain/play/advanceToJunction';

import { buildRouteMaze, parseRoute } from './support/routes';

// The only junction is at the end of RRD. The start and the goal are both inside corridors.
const MAZE = buildRouteMaze('RRDDDR', 'RRDRRU', 'RRDDDRRR', 'DD');

describe('advanceToJunction', () => {
  it('follows bends to the next junction', () => {
    expect(advanceToJunction(MAZE, parseRoute(''), 'right')).toEqual(parseRoute('RRD'));
  });

  it('stops in a dead end', () => {
    expect(advanceToJunction(MAZE, parseRoute('RRD'), 'right')).toEqual(parseRoute('RRDRRU'));
  });

  it('stops on the goal', () => {
    expect(advanceToJunction(MAZE, parseRoute('RRD'), 'down')).toEqual(MAZE.solution);
  });

  it('retracts to the previous junction', () => {
    expect(advanceToJunction(MAZE, parseRoute('RRDRRU'), 'down')).toEqual(parseRoute('RRD'));
  });

  it('stops on the start', () => {
    expect(advanceToJunction(MAZE, parseRoute('RRD'), 'up')).toEqual(parseRoute(''));
  });

  it('moves nothing towards a wall', () => {
    const path = parseRoute('RRD');
    expect(advanceToJunction(MAZE, path, 'left')).toBe(path);
  });
});
