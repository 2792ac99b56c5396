import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PlayStore } from './createPlayStore';

/** Pauses the stopwatch while the app is not in the foreground. */
export function useBackgroundPause(store: PlayStore): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      store.dispatch({ type: status === 'active' ? 'resumed' : 'paused', time: performance.now() })
    );
    return () => subscription.remove();
  }, [store]);
}
