/** Times are milliseconds on any monotonic clock. */
export type Stopwatch =
  | { status: 'idle' | 'paused' | 'stopped'; elapsedMs: number }
  | { status: 'running'; elapsedMs: number; resumedAt: number };

export const IDLE_STOPWATCH: Stopwatch = { status: 'idle', elapsedMs: 0 };

export function getElapsedMs(stopwatch: Stopwatch, time: number): number {
  return stopwatch.elapsedMs + (stopwatch.status === 'running' ? time - stopwatch.resumedAt : 0);
}

export function startStopwatch(stopwatch: Stopwatch, time: number): Stopwatch {
  if (stopwatch.status !== 'idle') return stopwatch;
  return { status: 'running', elapsedMs: 0, resumedAt: time };
}

export function pauseStopwatch(stopwatch: Stopwatch, time: number): Stopwatch {
  if (stopwatch.status !== 'running') return stopwatch;
  return { status: 'paused', elapsedMs: getElapsedMs(stopwatch, time) };
}

export function resumeStopwatch(stopwatch: Stopwatch, time: number): Stopwatch {
  if (stopwatch.status !== 'paused') return stopwatch;
  return { status: 'running', elapsedMs: stopwatch.elapsedMs, resumedAt: time };
}

export function stopStopwatch(stopwatch: Stopwatch, time: number): Stopwatch {
  return { status: 'stopped', elapsedMs: getElapsedMs(stopwatch, time) };
}
