import { isSameCell } from '@domain/maze/isSameCell';

describe('isSameCell', () => {
  it('compares by value', () => {
    expect(isSameCell({ col: 1, row: 2 }, { col: 1, row: 2 })).toBe(true);
  });

  it.each([
    ['column', { col: 0, row: 2 }],
    ['row', { col: 1, row: 0 }],
  ])('rejects a cell in another %s', (_, cell) => {
    expect(isSameCell({ col: 1, row: 2 }, cell)).toBe(false);
  });
});
