import { placeEdgePointer } from '@domain/viewport/placeEdgePointer';

const SIZE = { width: 400, height: 800 };

describe('placeEdgePointer', () => {
  it('sits on the margin, on the ray to a target outside the view', () => {
    expect(placeEdgePointer({ x: 560, y: 760 }, SIZE, 20)).toEqual({
      x: 380,
      y: 580,
      angle: Math.PI / 4,
      isTargetOutside: true,
    });
  });

  it('reports a target inside the view', () => {
    expect(placeEdgePointer({ x: 395, y: 10 }, SIZE, 20).isTargetOutside).toBe(false);
  });
});
