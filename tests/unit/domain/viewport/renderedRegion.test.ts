import { FITTED_CAMERA } from '@domain/viewport/camera';
import { getRenderedRegion, isViewportCovered } from '@domain/viewport/renderedRegion';

const SIZE = { width: 400, height: 800 };
const ZOOMED_CAMERA = { scale: 4, x: -600, y: -1200 };

describe('getRenderedRegion', () => {
  it('has no overscan for the fitted camera', () => {
    expect(getRenderedRegion(FITTED_CAMERA, SIZE)).toMatchObject({ w: 400, h: 800 });
  });

  it('has the same size at any zoom', () => {
    const region = getRenderedRegion({ ...ZOOMED_CAMERA, scale: 40 }, SIZE);
    expect(region).toEqual(getRenderedRegion(ZOOMED_CAMERA, SIZE));
  });
});

describe('isViewportCovered', () => {
  it('is true after zooming in', () => {
    expect(isViewportCovered(FITTED_CAMERA, ZOOMED_CAMERA, SIZE)).toBe(true);
  });

  it('is true after a pan within the overscan', () => {
    expect(isViewportCovered(ZOOMED_CAMERA, { ...ZOOMED_CAMERA, x: -690 }, SIZE)).toBe(true);
  });

  it('is false after a pan beyond the overscan', () => {
    expect(isViewportCovered(ZOOMED_CAMERA, { ...ZOOMED_CAMERA, x: -710 }, SIZE)).toBe(false);
  });

  it('is false after zooming out', () => {
    expect(isViewportCovered(ZOOMED_CAMERA, FITTED_CAMERA, SIZE)).toBe(false);
  });
});
