import { act, render, renderHook } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ViewportSurface } from '@components/viewport/ViewportSurface';
import { FITTED_CAMERA } from '@domain/viewport/camera';
import { useViewport } from '@hooks/viewport/useViewport';
import { sendTouches } from '@tests/support/viewportTouches';

// Four points per content unit when fitted.
const OPTIONS = {
  size: { width: 400, height: 400 },
  content: { x: 0, y: 0, w: 100, h: 100 },
  padding: 0,
  maxScale: 40,
};

const FINGER = { id: 0, x: 150, y: 200 };
const SECOND_FINGER = { id: 1, x: 250, y: 200 };
/** The first finger, far enough into its stroke for a further contact to be a palm. */
const TRAVELLED_FINGER = { ...FINGER, y: 260 };
const PALM = { id: 1, x: 380, y: 380 };

function renderSurface(acceptsPointer = true) {
  const handlers = {
    onStart: jest.fn(() => acceptsPointer),
    onMove: jest.fn(),
    onEnd: jest.fn(),
    onCancel: jest.fn(),
  };
  const { result } = renderHook(() => useViewport(OPTIONS));
  render(
    <GestureHandlerRootView>
      <ViewportSurface
        viewport={result.current}
        pointerHandlers={handlers}
        label="Map"
        testID="map"
      >
        {null}
      </ViewportSurface>
    </GestureHandlerRootView>
  );
  return { handlers, viewport: result };
}

/** Doubles the zoom around the centre, and leaves both fingers down. */
async function pinchOpen() {
  const spreadFingers = [
    { ...FINGER, x: 100 },
    { ...SECOND_FINGER, x: 300 },
  ];
  await sendTouches('onTouchesDown', [FINGER]);
  await sendTouches('onTouchesDown', [SECOND_FINGER], [FINGER, SECOND_FINGER]);
  await sendTouches('onTouchesMove', spreadFingers);
  return spreadFingers;
}

async function restPalmDuringStroke() {
  await sendTouches('onTouchesDown', [FINGER]);
  await sendTouches('onTouchesMove', [TRAVELLED_FINGER]);
  await sendTouches('onTouchesDown', [PALM], [TRAVELLED_FINGER, PALM]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('one finger', () => {
  it('is reported in content units and in points', async () => {
    const { handlers } = renderSurface();
    await sendTouches('onTouchesDown', [FINGER]);
    expect(handlers.onStart).toHaveBeenCalledWith({
      point: { x: 37.5, y: 50 },
      screenPoint: { x: 150, y: 200 },
      scale: 4,
    });
  });

  it('is reported through the camera', async () => {
    const { handlers } = renderSurface();
    await sendTouches('onTouchesUp', await pinchOpen());
    await sendTouches('onTouchesDown', [{ id: 0, x: 0, y: 0 }]);
    expect(handlers.onStart).toHaveBeenLastCalledWith(
      expect.objectContaining({ point: { x: 25, y: 25 }, scale: 8 })
    );
  });

  it('is cancelled when the system takes the touch', async () => {
    const { handlers } = renderSurface();
    await sendTouches('onTouchesDown', [FINGER]);
    await sendTouches('onTouchesCancelled', [FINGER]);
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  });

  it('is not cancelled after it has ended', async () => {
    const { handlers } = renderSurface();
    await sendTouches('onTouchesDown', [FINGER]);
    await sendTouches('onTouchesUp', [FINGER]);
    await sendTouches('onTouchesCancelled', [FINGER]);
    expect(handlers.onCancel).not.toHaveBeenCalled();
  });

  it('pans when onStart declines it', async () => {
    const { viewport } = renderSurface(false);
    await sendTouches('onTouchesUp', await pinchOpen());
    await sendTouches('onTouchesDown', [FINGER]);
    await sendTouches('onTouchesMove', [{ ...FINGER, x: 180 }]);
    expect(viewport.current.camera.get()).toEqual({ scale: 2, x: -170, y: -200 });
  });
});

describe('a second finger', () => {
  it('cancels the first', async () => {
    const { handlers } = renderSurface();
    await pinchOpen();
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  });

  it('zooms around the midpoint', async () => {
    const { viewport } = renderSurface();
    await pinchOpen();
    expect(viewport.current.camera.get()).toEqual({ scale: 2, x: -200, y: -200 });
  });

  it('leaves the first panning, without a jump, when it lifts', async () => {
    const { viewport } = renderSurface();
    const [first, second] = await pinchOpen();
    await sendTouches('onTouchesUp', [second], [first, second]);
    await sendTouches('onTouchesMove', [{ ...first, x: first.x + 10 }]);
    expect(viewport.current.camera.get()).toEqual({ scale: 2, x: -190, y: -200 });
  });

  it.each(['onTouchesUp', 'onTouchesCancelled'] as const)(
    'has the zoomed layers drawn again after %s',
    async phase => {
      const { viewport } = renderSurface();
      await sendTouches(phase, await pinchOpen());
      await act(() => jest.advanceTimersByTimeAsync(0));
      expect(viewport.current.scale).toBe(8);
    }
  );
});

describe('a resting palm', () => {
  it('does not cancel the stroke', async () => {
    const { handlers } = renderSurface();
    await restPalmDuringStroke();
    expect(handlers.onCancel).not.toHaveBeenCalled();
  });

  it('does not move the stroke', async () => {
    const { handlers } = renderSurface();
    await restPalmDuringStroke();
    handlers.onMove.mockClear();
    await sendTouches('onTouchesMove', [PALM], [TRAVELLED_FINGER, PALM]);
    expect(handlers.onMove).not.toHaveBeenCalled();
  });

  it('does not move the camera', async () => {
    const { viewport } = renderSurface();
    await restPalmDuringStroke();
    await sendTouches('onTouchesMove', [{ ...FINGER, x: 0 }, PALM]);
    expect(viewport.current.camera.get()).toEqual(FITTED_CAMERA);
  });

  it.each(['onTouchesUp', 'onTouchesCancelled'] as const)(
    'lets the stroke continue after its own %s',
    async phase => {
      const { handlers } = renderSurface();
      await restPalmDuringStroke();
      await sendTouches(phase, [PALM], [TRAVELLED_FINGER, PALM]);
      await sendTouches('onTouchesMove', [FINGER]);
      expect(handlers.onMove).toHaveBeenCalledTimes(2);
    }
  );

  it('does not turn the next stroke into a pinch', async () => {
    const { handlers } = renderSurface();
    await restPalmDuringStroke();
    await sendTouches('onTouchesUp', [TRAVELLED_FINGER], [TRAVELLED_FINGER, PALM]);
    await sendTouches('onTouchesDown', [FINGER], [FINGER, PALM]);
    expect(handlers.onStart).toHaveBeenCalledTimes(2);
  });

  it('does not block a later pinch that reuses its id', async () => {
    const { viewport } = renderSurface();
    await restPalmDuringStroke();
    await sendTouches('onTouchesUp', [TRAVELLED_FINGER, PALM]);
    await pinchOpen();
    expect(viewport.current.camera.get().scale).toBe(2);
  });
});
