import { isInsideCell } from '@domain/maze/isInsideCell';

import { parseMask } from './support/cellMasks';

describe('isInsideCell', () => {
  const cellMask = parseMask(['####', '#.##']);

  it('accepts a cell of the mask', () => {
    expect(isInsideCell(cellMask, { col: 3, row: 1 })).toBe(true);
  });

  it.each([
    ['an outside cell', { col: 1, row: 1 }],
    ['a cell left of the grid', { col: -1, row: 1 }],
    ['a cell right of the grid', { col: 4, row: 0 }],
    ['a cell above the grid', { col: 0, row: -1 }],
    ['a cell below the grid', { col: 0, row: 2 }],
    ['a fractional column', { col: 0.5, row: 0 }],
    ['a fractional row', { col: 0, row: 0.5 }],
  ])('rejects %s', (_, cell) => {
    expect(isInsideCell(cellMask, cell)).toBe(false);
  });
});
