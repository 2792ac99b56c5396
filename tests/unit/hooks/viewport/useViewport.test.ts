import { act, renderHook } from '@testing-library/react-native';

import { applyTransform, FITTED_CAMERA, transformRect } from '@domain/viewport/camera';
import { useViewport, type Viewport } from '@hooks/viewport/useViewport';

const OPTIONS = {
  size: { width: 400, height: 500 },
  content: { x: 0, y: 0, w: 100, h: 100 },
  padding: 0,
  maxScale: 40,
  bottomInset: 100,
};
const CONTENT_CENTER = { x: 50, y: 50 };

function renderViewport() {
  const { result } = renderHook(() => useViewport(OPTIONS));
  const runCommand = async (command: (viewport: Viewport) => void) => {
    act(() => command(result.current));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  };
  return { result, runCommand };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useViewport', () => {
  it('fits the content above the bottom inset', () => {
    const { fit } = renderViewport().result.current;
    expect(transformRect(fit, OPTIONS.content)).toEqual({ x: 0, y: 0, w: 400, h: 400 });
  });

  it('draws the layers at the new scale after zoomTo', async () => {
    const { result, runCommand } = renderViewport();
    await runCommand(viewport => viewport.zoomTo(CONTENT_CENTER, 20, 0));
    expect(result.current.scale).toBe(20);
  });

  it('reveals a point above the bottom inset', async () => {
    const { result, runCommand } = renderViewport();
    const point = { x: 50, y: 90 };
    await runCommand(viewport => viewport.zoomTo(CONTENT_CENTER, 20, 0));
    await runCommand(viewport => viewport.reveal(point, 50));
    const { camera, fit } = result.current;
    expect(applyTransform(camera.get(), applyTransform(fit, point)).y).toBe(350);
  });

  it('does not draw the layers again for a short pan', async () => {
    const { result, runCommand } = renderViewport();
    await runCommand(viewport => viewport.zoomTo(CONTENT_CENTER, 20, 0));
    const { renderedCamera } = result.current;
    await runCommand(viewport => viewport.reveal({ x: 59, y: 50 }, 50));
    expect(result.current.renderedCamera).toBe(renderedCamera);
  });

  it('returns to the fitted camera', async () => {
    const { result, runCommand } = renderViewport();
    await runCommand(viewport => viewport.zoomTo(CONTENT_CENTER, 20, 0));
    await runCommand(viewport => viewport.fitToScreen());
    expect(result.current.camera.get()).toEqual(FITTED_CAMERA);
  });
});
