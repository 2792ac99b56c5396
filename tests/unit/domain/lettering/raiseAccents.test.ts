import { raiseAccents } from '@domain/lettering/raiseAccents';
import { buildRectPoints } from '@tests/support/shapes';

const BODY = buildRectPoints(0, -0.5, 0.5, 0.5);

describe('raiseAccents', () => {
  it('raises a dot above the letter', () => {
    const [dot] = raiseAccents([buildRectPoints(0, -0.75, 0.2, 0.2), BODY]);

    expect(dot[0]).toEqual({ x: 0, y: -0.8 });
  });

  it('leaves the letter, its counter and a dot below it in place', () => {
    const counter = buildRectPoints(0.2, -0.3, 0.1, 0.1);
    const polygons = [BODY, counter, buildRectPoints(0, 0.05, 0.2, 0.2)];

    expect(raiseAccents(polygons)).toEqual(polygons);
  });
});
