import { getPolygonBounds } from '@domain/geometry/getPolygonBounds';
import { measureSignedArea } from '@domain/geometry/measureSignedArea';
import { traceFilledPath } from '@domain/geometry/traceFilledPath';

const SQUARE = 'M0 0H400V400H0Z';
const COUNTERCLOCKWISE_SQUARE = 'M100 100V300H300V100Z';

/** Returns the area of each outline in thousands of square units. */
function listAreas(pathData: string) {
  return traceFilledPath(pathData).map(outline =>
    Math.round(Math.abs(measureSignedArea(outline)) / 1000)
  );
}

describe('traceFilledPath', () => {
  it('returns nothing for an empty path', () => {
    expect(traceFilledPath('')).toEqual([]);
  });

  it('unites overlapping subpaths', () => {
    expect(listAreas(`${SQUARE}M300 300H500V500H300Z`)).toEqual([190]);
  });

  it('returns a subpath of the opposite direction as a hole', () => {
    expect(listAreas(SQUARE + COUNTERCLOCKWISE_SQUARE)).toEqual([160, 40]);
  });

  it('divides a hole that a bar crosses', () => {
    const bar = 'M50 175H350V225H50Z';

    expect(listAreas(SQUARE + COUNTERCLOCKWISE_SQUARE + bar)).toEqual([160, 15, 15]);
  });

  it('follows curves', () => {
    // A parabolic segment fills two thirds of its bounding box.
    expect(listAreas('M0 300Q150 -300 300 300Z')).toEqual([60]);
  });

  it('keeps negative coordinates', () => {
    const bounds = getPolygonBounds(traceFilledPath('M-50 -700H150V0H-50Z'));

    expect(bounds).toEqual({ x: -50, y: -699.5, w: 200, h: 699 });
  });
});
