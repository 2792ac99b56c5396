import { useEffect, useState } from 'react';

import { getElapsedMs, type Stopwatch } from '@domain/play/stopwatch';

const SECOND_MS = 1000;

/** Returns the stopwatch's reading, and renders again each time it passes a whole second. */
export function useElapsedMs(stopwatch: Stopwatch): number {
  const [tickTime, setTickTime] = useState(0);

  useEffect(() => {
    if (stopwatch.status !== 'running') return;
    const delay = SECOND_MS - (getElapsedMs(stopwatch, performance.now()) % SECOND_MS);
    const timeout = setTimeout(() => setTickTime(performance.now()), Math.ceil(delay));
    return () => clearTimeout(timeout);
  }, [stopwatch, tickTime]);

  // Until the first tick after a start or a resume, `tickTime` is from before it.
  return Math.max(getElapsedMs(stopwatch, tickTime), stopwatch.elapsedMs);
}
