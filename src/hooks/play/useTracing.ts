import { useCallback } from 'react';

import type { PointerInput } from '@domain/viewport/pointerInput';
import type { PointerHandlers } from '@hooks/viewport/useViewportGesture';

import type { PlayStore } from './createPlayStore';
import { useBatchedPointerInput } from './useBatchedPointerInput';

/** Returns the handlers that let one finger trace the line in `store`. */
export function useTracing(store: PlayStore): PointerHandlers {
  const dispatchInputs = useCallback(
    (inputs: PointerInput[]) =>
      store.dispatch({ type: 'pointerInput', inputs, time: performance.now() }),
    [store]
  );
  return useBatchedPointerInput(dispatchInputs);
}
