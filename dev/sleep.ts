/** A `durationMs` of 0 starts no timer, so the promise also resolves under fake timers. */
export async function sleep(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise(resolve => setTimeout(resolve, durationMs));
}
