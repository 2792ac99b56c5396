import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { PointerInput } from '@domain/viewport/pointerInput';
import type { PointerHandlers } from '@hooks/viewport/useViewportGesture';

/**
 * Passes every event of a one-finger gesture to `onBatch`, in order. One batch is in flight at a
 * time, and events that arrive meanwhile form the next, so a slow JS thread renders less often
 * and neither falls behind nor loses a sample. `onBatch` must keep its identity between renders.
 */
export function useBatchedPointerInput(onBatch: (inputs: PointerInput[]) => void): PointerHandlers {
  // Null while no batch is in flight.
  const waitingInputs = useSharedValue<PointerInput[] | null>(null);

  return useMemo((): PointerHandlers => {
    // Comes first, because `sendWaitingInputs` is a worklet and captures it when it is created.
    const handleBatch = (inputs: PointerInput[]): void => {
      onBatch(inputs);
      scheduleOnUI(sendWaitingInputs);
    };

    const sendWaitingInputs = (): void => {
      'worklet';
      const inputs = waitingInputs.get() ?? [];
      waitingInputs.set(inputs.length > 0 ? [] : null);
      if (inputs.length > 0) scheduleOnRN(handleBatch, inputs);
    };

    const enqueueInput = (input: PointerInput): void => {
      'worklet';
      const inputs = waitingInputs.get();
      waitingInputs.set([...(inputs ?? []), input]);
      if (inputs === null) sendWaitingInputs();
    };

    return {
      onStart: sample => {
        'worklet';
        enqueueInput({ phase: 'start', sample });
        return true;
      },
      onMove: sample => {
        'worklet';
        enqueueInput({ phase: 'move', sample });
      },
      onEnd: () => {
        'worklet';
        enqueueInput({ phase: 'end' });
      },
      onCancel: () => {
        'worklet';
        enqueueInput({ phase: 'cancel' });
      },
    };
  }, [onBatch, waitingInputs]);
}
