import { findOuterSide } from '@domain/maze/findOuterSide';
import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from '@domain/maze/types';

import { assertForRandomMasks } from './support/assertForRandomMasks';
import { createSquareMask, parseMask } from './support/cellMasks';
import { listOuterSides, toCoordinate } from './support/referenceGraph';

describe('findOuterSide', () => {
  it.each([
    ['north', { col: 1, row: 0 }, WALL_NORTH],
    ['east', { col: 2, row: 1 }, WALL_EAST],
    ['south', { col: 1, row: 2 }, WALL_SOUTH],
    ['west', { col: 0, row: 1 }, WALL_WEST],
  ])('returns the wall of a cell on the %s edge', (_, cell, expected) => {
    expect(findOuterSide(createSquareMask(3), cell)).toBe(expected);
  });

  it('returns null for an interior cell', () => {
    expect(findOuterSide(createSquareMask(3), { col: 1, row: 1 })).toBeNull();
  });

  it('returns null for a cell beyond the grid', () => {
    expect(findOuterSide(createSquareMask(3), { col: 5, row: 0 })).toBeNull();
  });

  it('returns null beside a hole', () => {
    const cellMask = parseMask(['####', '#.##', '####']);
    expect(findOuterSide(cellMask, { col: 2, row: 1 })).toBeNull();
  });

  it('returns null beside a hole that touches the outside only diagonally', () => {
    const cellMask = parseMask(['.###', '#.##', '####']);
    expect(findOuterSide(cellMask, { col: 2, row: 1 })).toBeNull();
  });

  it('returns the side that faces a concavity of the outline', () => {
    const cellMask = parseMask(['#.#', '###', '###']);
    expect(findOuterSide(cellMask, { col: 1, row: 1 })).toBe(WALL_NORTH);
  });

  it('returns a side that leads off the grid exactly when the cell has one', () => {
    assertForRandomMasks(cellMask => {
      listOuterSides(cellMask).forEach((sides, index) => {
        const expectedSides = sides.length > 0 ? sides : [null];
        expect(expectedSides).toContain(findOuterSide(cellMask, toCoordinate(cellMask, index)));
      });
    });
  });
});
