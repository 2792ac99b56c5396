import {
  aimCamera,
  applyTransform,
  fitContent,
  FITTED_CAMERA,
  framePoint,
  invertTransform,
  panToReveal,
  transformRect,
} from '@domain/viewport/camera';

const LIMITS = {
  viewportSize: { width: 400, height: 800 },
  fittedContent: { x: 0, y: 200, w: 400, h: 400 },
  maxZoom: 8,
};
const CENTER = { x: 200, y: 400 };
const ZOOMED_CAMERA = aimCamera(CENTER, CENTER, 4, LIMITS);

describe('invertTransform', () => {
  it('undoes applyTransform', () => {
    const transform = { scale: 4, x: -30, y: 12 };
    expect(invertTransform(transform, applyTransform(transform, CENTER))).toEqual(CENTER);
  });
});

describe('fitContent', () => {
  it('centres the content as large as the padding allows', () => {
    const content = { x: 5, y: 5, w: 18, h: 9 };
    const fit = fitContent(content, LIMITS.viewportSize, 20);
    expect(transformRect(fit, content)).toEqual({ x: 20, y: 310, w: 360, h: 180 });
  });

  it('keeps the scale positive when the padding exceeds the size', () => {
    const { scale } = fitContent(LIMITS.fittedContent, { width: 10, height: 10 }, 20);
    expect(scale).toBeGreaterThan(0);
  });
});

describe('aimCamera', () => {
  it('shows the point at the requested position', () => {
    const camera = aimCamera({ x: 100, y: 300 }, { x: 50, y: 60 }, 4, LIMITS);
    expect(applyTransform(camera, { x: 100, y: 300 })).toEqual({ x: 50, y: 60 });
  });

  it('limits the zoom to maxZoom', () => {
    expect(aimCamera(CENTER, CENTER, 50, LIMITS).scale).toBe(8);
  });

  it('neither zooms out nor pans beyond the fitted view', () => {
    expect(aimCamera(CENTER, { x: 0, y: 0 }, 0.5, LIMITS)).toEqual(FITTED_CAMERA);
  });

  it('keeps the centre of the view on the content', () => {
    const camera = aimCamera({ x: 200, y: 0 }, CENTER, 4, LIMITS);
    expect(invertTransform(camera, CENTER).y).toBe(LIMITS.fittedContent.y);
  });
});

describe('panToReveal', () => {
  it('keeps the camera for a point inside the margin', () => {
    expect(panToReveal(ZOOMED_CAMERA, { x: 210, y: 420 }, 50, LIMITS)).toEqual(ZOOMED_CAMERA);
  });

  it('pans a hidden point just inside the margin, along one axis', () => {
    const point = { x: 300, y: 420 };
    const camera = panToReveal(ZOOMED_CAMERA, point, 50, LIMITS);
    expect(applyTransform(camera, point)).toEqual({ x: 350, y: 480 });
  });

  it('does not pan the fitted view', () => {
    expect(panToReveal(FITTED_CAMERA, { x: 399, y: 400 }, 50, LIMITS)).toEqual(FITTED_CAMERA);
  });
});

describe('framePoint', () => {
  it('centres a point that is far from the edges of the content', () => {
    const point = { x: 150, y: 380 };
    expect(applyTransform(framePoint(point, 4, 100, LIMITS), point)).toEqual(CENTER);
  });

  it('leaves only the margin empty beside the content', () => {
    const topEdge = { x: 200, y: 200 };
    expect(applyTransform(framePoint(topEdge, 4, 100, LIMITS), topEdge).y).toBe(100);
  });
});
