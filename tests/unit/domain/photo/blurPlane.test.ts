import { blurPlane } from '@domain/photo/blurPlane';

describe('blurPlane', () => {
  it('spreads a pixel evenly over the square around it', () => {
    const values = Float32Array.of(0, 0, 0, 0, 0, 9, 0, 0, 0, 0, 0, 0);
    expect(blurPlane({ width: 4, height: 3, values }, 1).values).toEqual(
      Float32Array.of(1, 1, 1, 0, 1, 1, 1, 0, 1, 1, 1, 0)
    );
  });

  it('keeps a constant plane constant when the radius exceeds its size', () => {
    const values = new Float32Array(4).fill(7);
    expect(blurPlane({ width: 2, height: 2, values }, 3).values).toEqual(values);
  });
});
