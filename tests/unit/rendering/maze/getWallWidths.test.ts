import { getWallWidths } from '@rendering/maze/getWallWidths';

describe('getWallWidths', () => {
  it('draws the outline twice as thick as the inner walls', () => {
    expect(getWallWidths({ wallThickness: 3, cellSize: 20 })).toEqual({
      inner: 0.15,
      outline: 0.3,
    });
  });

  it('keeps passages open at the largest thickness and the smallest cells', () => {
    expect(getWallWidths({ wallThickness: 8, cellSize: 4 })).toEqual({ inner: 0.4, outline: 0.5 });
  });
});
