import { getMaskBounds } from '@domain/maze/getMaskBounds';

import { createSquareMask, parseMask } from './support/cellMasks';

describe('getMaskBounds', () => {
  it('covers a full grid', () => {
    expect(getMaskBounds(createSquareMask(3))).toEqual({ x: 0, y: 0, w: 3, h: 3 });
  });

  it('takes each limit from the row that reaches farthest', () => {
    const cellMask = parseMask(['......', '..#...', '.##...', '..###.', '......']);
    expect(getMaskBounds(cellMask)).toEqual({ x: 1, y: 1, w: 4, h: 3 });
  });

  it('spans an empty row between components', () => {
    expect(getMaskBounds(parseMask(['.#.', '...', '..#']))).toEqual({ x: 1, y: 0, w: 2, h: 3 });
  });

  it('has no size for an empty mask', () => {
    expect(getMaskBounds(parseMask(['..', '..']))).toEqual({ x: 0, y: 0, w: 0, h: 0 });
  });
});
