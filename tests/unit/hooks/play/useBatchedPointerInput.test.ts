import { renderHook } from '@testing-library/react-native';

import type { PointerInput } from '@domain/viewport/pointerInput';
import { useBatchedPointerInput } from '@hooks/play/useBatchedPointerInput';

function createSample(x: number) {
  return { point: { x, y: 0 }, screenPoint: { x, y: 0 }, scale: 1 };
}

/** Sends a gesture of `moveCount` moves before the JS thread can handle any of it. */
async function sendBurst(moveCount: number) {
  const batches: PointerInput[][] = [];
  const recordBatch = (inputs: PointerInput[]) => void batches.push(inputs);
  const handlers = renderHook(() => useBatchedPointerInput(recordBatch)).result.current;
  handlers.onStart(createSample(0));
  for (let x = 1; x <= moveCount; x++) handlers.onMove(createSample(x));
  handlers.onEnd();
  await jest.advanceTimersByTimeAsync(100);
  return { batches, handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useBatchedPointerInput', () => {
  it('joins the events that arrive while a batch is in flight', async () => {
    const { batches } = await sendBurst(50);
    expect(batches.map(batch => batch.length)).toEqual([1, 51]);
  });

  it('delivers every event in order', async () => {
    const { batches } = await sendBurst(2);
    expect(batches.flat()).toEqual([
      { phase: 'start', sample: createSample(0) },
      { phase: 'move', sample: createSample(1) },
      { phase: 'move', sample: createSample(2) },
      { phase: 'end' },
    ]);
  });

  it('delivers an event without delay when no batch is in flight', async () => {
    const { batches, handlers } = await sendBurst(2);
    handlers.onStart(createSample(9));
    jest.runAllTicks();
    expect(batches.at(-1)).toEqual([{ phase: 'start', sample: createSample(9) }]);
  });
});
