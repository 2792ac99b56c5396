import { truncatePath } from '@domain/play/truncatePath';

import { parseRoute } from './support/routes';

const PATH = parseRoute('RRRRDD');

describe('truncatePath', () => {
  it('cuts after the cell that contains the point', () => {
    expect(truncatePath(PATH, { x: 2.9, y: 0.9 })).toEqual(parseRoute('RR'));
  });

  it('cuts after the nearest cell within the radius', () => {
    expect(truncatePath(PATH, { x: 1.5, y: 2.5 }, 2.5)).toEqual(parseRoute('R'));
  });

  it('keeps the path for a point beyond the radius', () => {
    expect(truncatePath(PATH, { x: 1.5, y: 2.5 }, 1)).toBe(PATH);
  });

  it('keeps the path for a point on its last cell', () => {
    expect(truncatePath(PATH, { x: 4.5, y: 2.5 }, 3)).toBe(PATH);
  });
});
