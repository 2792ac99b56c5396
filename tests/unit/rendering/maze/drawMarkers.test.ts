import { drawMarker, drawMarkerSymbol } from '@rendering/maze/drawMarkers';

const CENTER = { x: 0, y: 0 };

describe('drawMarker', () => {
  it('gives the start and the goal different shapes', () => {
    expect(drawMarker('start', CENTER, 1)[0].d).not.toBe(drawMarker('goal', CENTER, 1)[0].d);
  });

  it('adds a ring of the requested diameter around a small cell', () => {
    expect(drawMarker('start', CENTER, 8)[0].d).toMatch(/^M-4 0A4 4/);
  });

  it('adds no ring around a cell that is wider than the ring', () => {
    expect(drawMarker('goal', CENTER, 0.8)).toEqual(drawMarkerSymbol('goal', CENTER, 1));
  });
});
